import { gameOf } from '../../../../test/games';
import { viewFor } from '../..';

const HIDDEN_CARDS = { rules: { reveal: 'none' } };
const hiddenUndo = { type: 'undo', publicOnly: true };

function afterVoteOn(name, roles, options) {
  const game = gameOf(roles, options).night();
  game.answer('eliminate', name);
  return game;
}

test('a dead Wolf Cub leaves no trace', () => {
  const [cubDead, cubAlive] = ['werewolf wolf-cub', 'werewolf villager wolf-cub'].map((roles) =>
    afterVoteOn('Bo', roles, HIDDEN_CARDS),
  );
  expect([cubDead.secrets.length, cubAlive.secrets.length]).toEqual([1, 0]);
  expect(cubDead.tableBoard).toEqual(cubAlive.tableBoard);
});

test.each([
  'village-idiot',
  'mayor',
  'influencer',
  'mummer',
  'martyr',
  'magistrate',
  'teenage-werewolf',
  'assassin',
])('a day looks the same with the %s alive or dead', (id) => {
  const [dead, alive] = [`werewolf ${id}`, `werewolf villager ${id}`].map((roles) => {
    const game = gameOf(roles, HIDDEN_CARDS).night({
      werewolf: 'Bo',
      ...(id === 'mummer' && { mummer: 'Flo' }),
    });
    const boards = [];
    const look = () => boards.push(game.tableBoard);
    for (const tap of [
      () => game.answer('accuse', 'Ed'),
      () => game.choose('tally'),
      () => game.countHands(7),
      () => game.answer(),
      () => game.answer('end-day'),
    ]) {
      look();
      for (tap(); game.prompt.kind === 'trigger'; game.answer()) look();
    }
    return boards;
  });
  expect(dead).toEqual(alive);
});

test('a count of hands is shown when no card of the deck could weigh it', () => {
  const game = gameOf('werewolf').night();
  game.answer('accuse', 'Bo');
  game.choose('tally');
  expect(game.tableBoard.prompt.tally).toMatchObject({ hands: 0, maxHands: 8 });
});

test('players who are named like roles keep their public lines', () => {
  const game = gameOf('werewolf hunter seer').night();
  game.send({ type: 'rename', player: 3, name: 'Hunter' });
  game.send({ type: 'rename', player: 4, name: 'Seerat' });
  game.answer('accuse', 'Seerat');
  game.answer('spare');
  game.answer('accuse', 'Hunter');
  expect(game.tableBoard.prompt.say).toEqual(['Hunter, make your defense.']);
  expect(
    game
      .log('table')
      .slice(-3)
      .map(({ text }) => text),
  ).toEqual(['Seerat was accused.', 'Seerat was spared.', 'Hunter was accused.']);
});

test('with secrets hidden, Undo takes back nothing that can’t be seen', () => {
  const game = gameOf('werewolf seer').upTo('werewolf').pick('Cy');
  const refusal = 'Show secrets first, to see what Undo takes back.';
  expect([game.board.canUndo, game.tableBoard.canUndo, game.refusalOf(hiddenUndo)]).toEqual([
    true,
    false,
    refusal,
  ]);
  game.night().answer('accuse', 'Di');
  expect([game.tableBoard.canUndo, game.refusalOf(hiddenUndo)]).toEqual([true, null]);
  game.send({ type: 'swapRoles', player: 0, other: 1 });
  expect([game.tableBoard.canUndo, game.refusalOf(hiddenUndo)]).toEqual([true, refusal]);
});

test('the dying are named in seat order, whoever struck first', () => {
  const game = gameOf('werewolf reanimator huntress').upTo('werewolf').pick('Gus').pick('Bo');
  expect([game.prompt.say.at(-1), game.pick().prompt.say.at(-1)]).toEqual([
    'Bo is at death’s door. Show no card yet.',
    'Gus is at death’s door. Show no card yet.',
  ]);
});

test('a dying Grave Robber picks before the table is woken', () => {
  const game = gameOf('werewolf reanimator huntress grave-robber').upTo('werewolf').pick('Gus').pick('Di');
  expect(game.prompt).toMatchObject({ title: 'Grave Robber', say: [] });
  expect(game.pick('Ed').prompt.say).toEqual([
    'The sun rises. Everyone, open your eyes.',
    'Ed is at death’s door. Show no card yet.',
  ]);
});

test('a Grave Robber who follows a lover, once the table is awake, is asked aloud', () => {
  const game = gameOf('werewolf reanimator cupid grave-robber')
    .upTo('cupid')
    .pick('Di', 'Gus')
    .upTo('werewolf')
    .pick('Gus');
  expect(game.pick().prompt.say).toEqual(['Di, point to the player who takes your place.']);
});

test('a dead role is still called while the table can’t rule out an heir', () => {
  const game = gameOf('werewolf doppelganger seer', { rules: { callDeadRoles: false } });
  expect(
    game.night({ doppelganger: 'Di', werewolf: 'Cy' }).day().upTo('werewolf').pick().prompt,
  ).toMatchObject({ title: 'Seer', pretend: true });
});

test('the card of a player who is revived is not left in the words to read', () => {
  const game = afterVoteOn('Bo', 'werewolf werewolf');
  game.send({ type: 'revive', player: 1 });
  expect(game.prompt.say.join(' ')).not.toContain('Werewolf');
});

test('nightfall says to peek whenever the deck can change a role, whether or not one has changed', () => {
  const [turned, unturned] = [{ werewolf: 'Bo' }, {}].map(
    (night) => gameOf('werewolf cursed').night(night).day().tableBoard,
  );
  expect([turned, turned.prompt.notes.length]).toEqual([unturned, 1]);
  expect(gameOf('werewolf').night().day().tableBoard.prompt.notes).toEqual([]);
});

test.each([
  ['role', ['seer', 'village'], ['villager 5', 'werewolf 1']],
  ['team', [undefined, 'village'], ['seer 1', 'villager 6', 'werewolf 1']],
  ['none', [undefined, null], ['seer 1', 'villager 6', 'werewolf 1']],
])('with reveal: %s, the graveyard and the roles in play show that much', (reveal, card, inPlay) => {
  const game = gameOf('werewolf villager seer', { rules: { reveal } })
    .upTo('werewolf')
    .pick('Cy')
    .upTo('dawn');
  expect(game.tableBoard).toMatchObject({ alive: 8, graveyard: [], rolesInPlay: { length: 3 } });
  const { graveyard, rolesInPlay } = game.pick().day({ eliminate: 'Bo' }).tableBoard;
  expect(graveyard.map(({ name, phase, round }) => `${name} ${phase} ${round}`)).toEqual([
    'Cy night 1',
    'Bo day 1',
  ]);
  expect([graveyard[0].role?.id, graveyard[0].team]).toEqual(card);
  expect(rolesInPlay.map(({ role, count }) => `${role.id} ${count}`)).toEqual(inPlay);
});

test('words to read aloud are told apart from the rest', () => {
  const { say, sayAfter, title, notes } = viewFor(
    gameOf('werewolf').upTo('werewolf').game,
    'moderator',
  ).prompt;
  expect([...say, sayAfter, title, notes[0].text].map(({ aloud }) => aloud)).toEqual([
    true,
    true,
    true,
    true,
    undefined,
    undefined,
  ]);
});
