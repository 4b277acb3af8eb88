import { gameOf } from '../../../../test/games';
import { summarize } from '../..';

const lastLogged = (game) => game.log().at(-1);
const tableSawLast = (game) => game.log('table').at(-1).text === lastLogged(game).text;
const linesOf = (game, command) => game.forecast(command).lines.map(({ text }) => text);

test('a corrected role answers its call, and the mistake is not kept as a dealt card', () => {
  const game = gameOf('werewolf').upTo('werewolf');
  game.send({ type: 'changeRole', player: 1, roleId: 'seer' });
  expect([lastLogged(game).text, tableSawLast(game)]).toEqual([
    'Corrected: Bo is the Seer, not a Villager.',
    false,
  ]);
  expect(game.upTo('seer').secrets[0]).toMatch(/^Bo wakes/);
  expect(game.tile('Bo')).toMatchObject({ dealtRole: null, gainedRoles: [] });
});

test('two players’ roles can be swapped without ending the game in between', () => {
  const game = gameOf('werewolf seer').night();
  game.send({ type: 'swapRoles', player: 0, other: 1 });
  expect([game.tile('Ann').role.id, game.tile('Bo').role.id, game.board.phase]).toEqual([
    'seer',
    'werewolf',
    'day',
  ]);
});

test.each([
  [{ type: 'rename', player: 1, name: ' ann' }, 'Ann is already at the table.'],
  [{ type: 'rename', player: 1, name: 'x'.repeat(21) }, 'Use 20 characters or fewer.'],
  [{ type: 'rename', player: 1, name: 'BO' }, null],
  [{ type: 'note', player: null, text: ' \u200b' }, 'Write the note first.'],
  [{ type: 'note', player: null, text: 'x'.repeat(281) }, 'Keep a note to 280 characters.'],
  [{ type: 'note', player: null, text: 'x'.repeat(280) }, null],
  [{ type: 'changeRole', player: 1, roleId: 'nobody' }, 'That role is not part of this game.'],
  [{ type: 'changeRole', player: 1, roleId: 'villager' }, 'Bo is already a Villager.'],
  [{ type: 'swapRoles', player: 1, other: 3 }, 'They hold the same role.'],
  [{ type: 'revive', player: 1 }, 'Bo is still in the game.'],
  [{ type: 'sendHome', player: 2, quietly: true }, 'Cy is already out of the game.'],
])('%j gets %j', (command, refusal) => {
  expect(gameOf('werewolf').night({ werewolf: 'Cy' }).forecast(command).refusal).toBe(refusal);
});

test('a new name reaches the whole log, and keeps the pick in hand', () => {
  const game = gameOf('werewolf seer').upTo('werewolf').pick('Cy');
  game.tap('Ann');
  const { length } = game.game.events;
  game.send({ type: 'rename', player: 2, name: 'Cy ' });
  expect(game.game.events).toHaveLength(length);
  game.send({ type: 'rename', player: 2, name: '$& <b>' });
  expect(lastLogged(game)).toMatchObject({ text: 'Cy is now called $& <b>.', icon: 'pencil' });
  expect(tableSawLast(game)).toBe(true);
  game.send({ type: 'note', player: null, text: 'Loud  table' });
  expect(lastLogged(game)).toMatchObject({ text: 'Loud table', icon: 'note-text' });
  expect(tableSawLast(game)).toBe(false);
  expect(game.log().map(({ text }) => text)).toContain('The werewolves attacked $& <b>.');
  expect(game.tile('Ann').picked).toBe(true);
});

test('a lover who goes home takes the other along, unless nothing is to follow', () => {
  const game = gameOf('werewolf cupid hunter').night({ cupid: ['Cy', 'Di'] });
  const leave = { type: 'sendHome', player: 3, quietly: false };
  expect(linesOf(game, leave)).toEqual([
    'Di went home.',
    'Cy could not live without Di.',
    'Cy, the Hunter, gets a choice.',
  ]);
  game.send({ ...leave, quietly: true });
  expect([game.out, game.tile('Di').life]).toEqual([['Di'], 'left']);
  expect(game.prompt.say.slice(0, 2).join(' ')).toBe('Di has gone home. Di was a Villager.');
  expect(lastLogged(game)).toMatchObject({ icon: 'exit-run' });
  expect(tableSawLast(game)).toBe(true);
});

test('a wolf whose lover went home quietly wins with the pack again', () => {
  const game = gameOf('werewolf cupid', { players: 5 }).night({ cupid: ['Ann', 'Bo'], werewolf: 'Cy' });
  game.send({ type: 'sendHome', player: 1, quietly: true });
  expect(game.day({ eliminate: 'Di' }).board.ending.wins).toMatchObject([{ team: 'werewolf', players: [0] }]);
});

test('the votes needed fall as players leave, and a Tanner wins nothing by leaving', () => {
  const game = gameOf('werewolf tanner', { players: 9 }).night();
  expect(game.board.day.votesNeeded).toBe(5);
  for (const seat of [1, 2]) game.send({ type: 'sendHome', player: seat, quietly: false });
  expect(game.board.day.votesNeeded).toBe(4);
});

test.each(['werewolf', 'dawn', 'day'])(
  'at the %s prompt, a correction that would end the game says so',
  (moment) => {
    const game = gameOf('werewolf').upTo(moment);
    expect(game.forecast({ type: 'sendHome', player: 0, quietly: true }).ending).toBe('The village wins');
    expect(game.forecast({ type: 'changeRole', player: 0, roleId: 'minion' }).ending).toBe(
      'The village wins',
    );
    expect(game.forecast({ type: 'sendHome', player: 1, quietly: true }).ending).toBeNull();
  },
);

test('the last wolf going home ends the game even with an attack in the air', () => {
  const game = gameOf('werewolf seer').upTo('werewolf').pick('Cy');
  expect(game.forecast({ type: 'sendHome', player: 0, quietly: false }).ending).toBe('The village wins');
});

test('a player eliminated at night is announced at dawn, and shoots after that', () => {
  const game = gameOf('werewolf hunter').upTo('werewolf');
  game.send({ type: 'eliminate', player: 1, quietly: false });
  expect([game.prompt.title, game.tile('Bo').unannounced, !tableSawLast(game)]).toEqual([
    'Werewolves',
    true,
    true,
  ]);
  game.send({ type: 'sendHome', player: 7, quietly: false });
  expect(game.pick().prompt.say.slice(1)).toEqual([
    'Bo did not live through the night.',
    'Bo was the Hunter.',
    'Hal has gone home.',
    'Hal was a Villager.',
  ]);
  expect(game.secrets).toEqual(['The moderator eliminated Bo.']);
  expect(game.pick().prompt.title).toBe('Hunter');
});

test('a revival takes back what the death left behind, and nothing else', () => {
  const game = gameOf('werewolf wolf-cub hunter tanner priest', {
    players: 11,
    rules: { tannerEndsGame: false },
  }).night({ priest: 'Gus' });
  for (const seat of [1, 3, 4, 2]) game.send({ type: 'eliminate', player: seat, quietly: false });
  game.send({ type: 'revive', player: 4 });
  expect([game.prompt.title, game.game.state.banked.length, game.tile('Bo').badges.length]).toEqual([
    'Hunter',
    1,
    1,
  ]);
  for (const seat of [1, 2, 3]) game.send({ type: 'revive', player: seat });
  expect([game.prompt.kind, game.game.state.banked]).toEqual(['day', []]);
  expect(game.prompt.say.join(' ')).not.toContain('Di');
  expect(game.tile('Gus').badges).toMatchObject([{ label: 'Shielded' }]);
  expect(game.day().upTo('werewolf').prompt.pick.count).toBe(1);
});

test('the table never hears of a death that is taken back before dawn is read', () => {
  const game = gameOf('werewolf').night({ werewolf: 'Cy' }).day().upTo('werewolf').pick('Bo');
  for (const seat of [1, 2]) game.send({ type: 'revive', player: seat });
  expect(game.prompt.say.slice(1)).toEqual(['Nobody died in the night.', 'Cy is back in the game.']);
  expect(game.secrets).toContain('Bo is back in the game.');
});

test('a question about a player lapses when that player leaves', () => {
  const game = gameOf('werewolf martyr').night();
  game.answer('eliminate', 'Cy');
  game.send({ type: 'sendHome', player: 2, quietly: true });
  expect(game.prompt.kind).toBe('day');
});

test('a game ended early has no winner, and can be taken up again', () => {
  const game = gameOf('werewolf').night();
  game.send({ type: 'endEarly' });
  expect(game.board.ending).toEqual({
    winner: null,
    headline: 'The game was ended early',
    reason: null,
    say: ['The game was ended early.'],
    story: ['The game was ended early.'],
    wins: [],
  });
  game.send({ type: 'undo' });
  expect(summarize(game.game)).toMatchObject({ phase: 'day', winner: null, endedAt: null });
});

test('a cleared name takes a number that nobody has, and a nameless player keeps theirs', () => {
  const game = gameOf('werewolf seer', { players: 5 }).night();
  const clear = (player) => game.send({ type: 'rename', player, name: ' ' });
  clear(4);
  game.send({ type: 'changeChairs', player: 4, other: 1 });
  clear(1);
  clear(4);
  game.send({
    type: 'join',
    seat: { name: '', roleId: 'villager', photoId: null, cardCode: null },
    after: 0,
  });
  expect(game.game.state.players.map(({ name }) => name)).toEqual([
    'Ann',
    'Seat 6',
    'Cy',
    'Di',
    'Seat 5',
    'Seat 7',
  ]);
});
