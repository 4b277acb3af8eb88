import { checkStored } from '../../../../scripts/playtest/invariants';
import { gameOf } from '../../../../test/games';
import { summarize } from '../..';

const join = (name, roleId, after) => ({
  type: 'join',
  seat: { name, roleId, photoId: null, cardCode: null, personId: 'zed' },
  after,
});

test('a latecomer gets the next id, a chair of their own, and neighbors', () => {
  const game = gameOf('werewolf villager mad-bomber').night();
  game.send(join('Zed', 'villager', 2));
  expect(game.board.tiles.slice(2, 5).map(({ id, seat, name }) => [id, seat, name])).toEqual([
    [2, 3, 'Cy'],
    [8, 4, 'Zed'],
    [3, 5, 'Di'],
  ]);
  expect(summarize(game.game).players[3]).toMatchObject({ id: 8, personId: 'zed' });
  expect(game.day({ eliminate: 'Cy' }).out).toEqual(['Bo', 'Cy', 'Zed']);
  checkStored(game.game);
});

test('a latecomer’s role is called', () => {
  const game = gameOf('werewolf').night();
  game.send(join('Zed', 'seer', 7));
  expect(game.day().upTo('werewolf').pick().secrets[0]).toMatch(/^Zed wakes/);
});

test.each([
  [join('ann', 'villager', 0), {}, 'Ann is already at the table.'],
  [join('Zed', 'nobody', 0), {}, 'That role is not part of this game.'],
  [join('Zed', 'villager', 0), { players: 68 }, 'A game has room for 68 players.'],
  [join('Zed', 'villager', 0), { mode: 'rollCall' }, 'Finish the roll call first.'],
])('%j at a table of %j is refused', (command, table, refusal) => {
  expect(gameOf('werewolf', table).refusalOf(command)).toBe(refusal);
});

test('chairs decide neighbors and the order of names, and marks stay with players', () => {
  const game = gameOf('werewolf werewolf mad-bomber priest', { players: 11 }).night({ priest: 'Hal' });
  game.send({ type: 'changeChairs', player: 0, other: 7 });
  game.send({ type: 'changeChairs', player: 1, other: 8 });
  expect(game.board.tiles[0]).toMatchObject({ name: 'Hal', seat: 1, badges: [{ kind: 'shielded' }] });
  expect(game.day().upTo('werewolf').pick('Cy').prompt.say[1]).toBe(
    'Ida, Cy and Di did not live through the night.',
  );
  checkStored(game.game);
});
