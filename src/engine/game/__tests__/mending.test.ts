// What the scenarios can't show: corrections in the middle of a step, their options, and their previews.
import { checkStored } from '../../../../scripts/playtest/invariants';
import { gameOf } from '../../../../test/games';
import { standingEvents } from '../history';

const swap = (player, other, options = {}) => ({ type: 'swapRoles', player, other, ...options });
const revive = (player, options = {}) => ({ type: 'revive', player, ...options });
const changeRole = (player, roleId) => ({ type: 'changeRole', player, roleId });
const texts = (lines) => lines.map(({ text }) => text);

describe('the open call goes on', () => {
  test('with its taps, when a role that wakes earlier comes into the game', () => {
    const game = gameOf('werewolf seer').upTo('werewolf').pick('Di');
    game.tap('Ann');
    game.send(changeRole(2, 'bodyguard'));
    expect([game.prompt.title, game.tile('Ann').picked]).toEqual(['Seer', true]);
    checkStored(game.game);
    expect([game.pick().prompt.kind, game.out]).toEqual(['dawn', ['Di']]);
    expect(game.pick().day().upTo('bodyguard').tile('Cy').awake).toBe(true);
  });

  test('as a pretence, when its role leaves the game at its very first call', () => {
    const game = gameOf('werewolf seer').upTo('seer');
    game.send(changeRole(1, 'soothsayer'));
    expect([game.prompt.title, game.prompt.pretend]).toEqual(['Seer', true]);
    expect(game.pick().prompt.title).toBe('Soothsayer');
  });

  test('when the card of the call before it changes hands', () => {
    const game = gameOf('werewolf bodyguard').upTo('bodyguard').pick('Di');
    game.send(swap(1, 2));
    expect(game.prompt.title).toBe('Werewolves');
    expect(game.pick('Di').secrets[0]).toContain('Cy, the Bodyguard');
  });

  test('less a tap that its true holder could not make', () => {
    const game = gameOf('werewolf mentalist').upTo('mentalist');
    for (const name of ['Cy', 'Di']) game.tap(name);
    game.send(swap(1, 2));
    expect([game.tile('Cy'), game.tile('Di')]).toMatchObject([
      { awake: true, picked: false },
      { picked: true },
    ]);
  });

  test.each([swap(1, 2), changeRole(1, 'villager')])(
    'as a pretence, when %j leaves nobody to answer it',
    (correction) => {
      const game = gameOf('werewolf seer', { rules: { callDeadRoles: false } }).night({ werewolf: 'Cy' });
      game.day().upTo('seer').send(correction);
      expect(game.prompt).toMatchObject({ title: 'Seer', pretend: true });
    },
  );

  test('when a departure raises a question, which waits for dawn', () => {
    const game = gameOf('werewolf cupid reanimator').upTo('cupid').pick('Di', 'Ed').upTo('werewolf');
    game.send({ type: 'sendHome', player: 3, quietly: false });
    expect([game.prompt.title, game.pick().prompt.title]).toEqual(['Werewolves', 'Reanimator']);
  });
});

test('an open question passes to the true holder, or goes with the wrong card', () => {
  const game = gameOf('werewolf martyr hunter').night();
  game.answer('eliminate', 'Cy');
  game.send(swap(1, 3));
  expect([game.prompt.title, game.tile('Di').awake]).toEqual(['Martyr', true]);
  expect(game.pick().prompt.title).toBe('Hunter');
  game.send(swap(2, 4));
  expect([game.prompt.kind, game.prompt.say[1]]).toEqual(['day', 'Cy was a Villager.']);
});

test('a count of hands goes on, less the hand of a player who has left', () => {
  const game = gameOf('werewolf').night();
  game.answer('accuse', 'Bo');
  game.choose('tally');
  for (const name of ['Cy', 'Di', 'Ed']) game.tap(name);
  game.send({ type: 'sendHome', player: 3, quietly: false });
  expect(game.game.draft).toEqual({ optionId: 'tally', players: [2, 4], hands: 2 });
});

test('in a roll call, a card that was given to the wrong player can be handed on', () => {
  const game = gameOf('werewolf seer', { mode: 'rollCall' }).upTo('rollCall');
  const { id } = game.prompt.role;
  game.pick('Cy').send(swap(2, 3));
  expect([game.tile('Cy').role, game.tile('Di').role.id]).toEqual([null, id]);
  expect(game.refusalOf(swap(5, 6))).toBe('Neither of them has a card yet.');
  checkStored(game.game);
});

test.each(['time-bandit', 'black-cat', 'blind-mary', 'bloody-mary'])(
  'a revived %s is back on the side that was dealt',
  (roleId) => {
    const game = gameOf(`werewolf ${roleId}`).night();
    const { team } = game.tile('Bo');
    expect(game.day({ eliminate: 'Bo' }).tile('Bo').team).not.toBe(team);
    game.send(revive(1));
    expect([game.tile('Bo').team, game.night().board.day.clockLimitMs]).toEqual([team, null]);
  },
);

test('an heir who was told of a promotion is told that it is withdrawn', () => {
  const game = gameOf('werewolf seer apprentice-seer').night({ werewolf: 'Bo' }).day().night();
  game.send(revive(1));
  expect(game.day().secrets).toEqual(['Tap Cy’s shoulder, and show that they are now the Apprentice Seer.']);
});

test('a player who is given their own card again is no longer turned', () => {
  const game = gameOf('werewolf cursed').night({ werewolf: 'Bo' });
  game.send(changeRole(1, 'cursed'));
  expect(game.tile('Bo')).toMatchObject({ team: 'village', wolf: false, life: 'alive' });
});

test('the preview tells what is withdrawn apart from what happens now, which can be left undone for good', () => {
  const game = gameOf('werewolf wolf-cub hunter').night().day({ eliminate: 'Bo' });
  const { withdrawn, lines } = game.forecast(swap(1, 2));
  expect([texts(withdrawn), texts(lines)]).toEqual([
    [expect.stringContaining('Wolf Cub')],
    ['Bo, the Hunter, gets a choice.'],
  ]);
  game.send(swap(1, 2, { quietly: true }));
  game.send(swap(0, 5));
  expect([game.upTo('werewolf').prompt.pick.count, game.upTo('dawn').pick().prompt.kind]).toEqual([1, 'day']);
});

test('others who died of a mistake come back, or stay out, as the moderator says', () => {
  const game = gameOf('werewolf hunter').night({ werewolf: 'Bo', hunter: 'Cy' }).day();
  const revived = (correction) => game.forecast(correction).revived;
  expect([revive(1), revive(1, { othersToo: false })].map(revived)).toEqual([[1, 2], [1]]);
  expect([swap(1, 3), swap(1, 3, { othersToo: true })].map(revived)).toEqual([[], [2]]);
});

test('a withdrawn line is marked in the log, and the table keeps it only if it was heard', () => {
  const game = gameOf('werewolf').night().day({ eliminate: 'Bo' }).night();
  game.answer('eliminate', 'Cy');
  for (const player of [1, 2]) game.send(revive(player));
  expect(texts(game.log().filter(({ withdrawn }) => withdrawn))).toEqual([
    'The village voted Bo out.',
    'The village voted Cy out.',
  ]);
  expect(texts(game.log('table')).filter((text) => /Bo|Cy/.test(text))).toEqual([
    'The village voted Bo out.',
    'Bo is back in the game.',
  ]);
  expect(standingEvents(game.game.events).filter(({ fact }) => fact.kind === 'died')).toEqual([]);
});

test('a correction at Game Over can change the winners and be undone, and leaves an early end as it is', () => {
  const game = gameOf('werewolf minion', { players: 5 }).night().day({ eliminate: 'Ann' });
  game.send(swap(1, 2));
  expect(game.board.ending.wins[0].players).toEqual([1, 3, 4]);
  checkStored(game.game);
  game.send({ type: 'undo' });
  expect(game.board.ending.wins[0].players).toEqual([2, 3, 4]);
  for (const command of [revive(0), { type: 'endEarly' }, swap(1, 2)]) game.send(command);
  expect([game.board.ending.winner, game.tile('Cy').role.id]).toEqual([null, 'minion']);
});

test('a death that is taken back while a question is open sets nothing off', () => {
  const game = gameOf('werewolf reanimator mad-bomber').upTo('werewolf').pick('Ed');
  expect(game.prompt.kind).toBe('trigger');
  game.send({ type: 'eliminate', player: 2, quietly: false });
  game.send({ type: 'revive', player: 2 });
  expect([game.pick().prompt.kind, game.out]).toEqual(['dawn', ['Ed']]);
});
