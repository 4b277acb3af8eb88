import { gameOf } from '../../../../test/games';

const picked = (game) => game.board.tiles.filter((tile) => tile.picked).map(({ name }) => name);
const chosen = (game) => game.prompt.options.find((option) => option.chosen)?.id;

test('a pick shows its answer at once, moves with the next tap and clears with a second', () => {
  const game = gameOf('werewolf seer').upTo('seer');
  expect(game.prompt).toMatchObject({
    options: [],
    signals: [],
    confirmLabel: 'No choice',
    progress: { step: 2, of: 2 },
  });
  game.tap('Cy');
  game.tap('Ann');
  expect(picked(game)).toEqual(['Ann']);
  expect(game.prompt).toMatchObject({
    pick: { count: 1, picked: 1 },
    signals: [{ to: 1, signal: { kind: 'yesOrNo', topic: 'wolf', about: [0], yes: true } }],
    gestures: [{ gesture: 'Thumbs up', meaning: 'Ann is a wolf.' }],
    confirmLabel: 'Next',
  });
  expect(() => game.tap('Bo')).toThrow('Bo must pick someone else.');
  game.tap('Ann');
  expect(picked(game)).toEqual([]);
});

test('the Witch’s tap saves a victim and poisons anyone else, until an option is chosen', () => {
  const game = gameOf('werewolf witch').upTo('werewolf').pick('Cy');
  game.tap('Cy');
  expect(chosen(game)).toBe('save');
  game.choose('kill');
  expect([chosen(game), picked(game)]).toEqual(['kill', ['Cy']]);
  game.choose(null);
  game.tap('Di');
  expect(chosen(game)).toBe('kill');
  game.choose('save');
  expect(picked(game)).toEqual([]);
  expect(() => game.tap('Di')).toThrow('Di was not attacked tonight.');
  expect(game.prompt).toMatchObject({ confirmLabel: 'No choice', unfinished: null });
  expect(game.pick().tile('Bo').badges).toEqual([]);
});

test('an option with no target says so, and can’t be chosen', () => {
  const game = gameOf('werewolf witch').upTo('witch');
  expect(game.prompt.options).toMatchObject([
    { id: 'save', barred: 'There is nobody to pick.', needsInput: true },
    { id: 'kill', barred: null },
  ]);
  expect(() => game.choose('save')).toThrow('There is nobody to pick.');
  expect(() => game.choose('fly')).toThrow('That choice is not open now.');
  expect(() => game.countHands(1)).toThrow('No vote is being counted.');
  expect(() => game.pick().tap('Ann')).toThrow('Nobody needs picking now.');
});

test('the Hoodlum can’t ease their win by marking fewer players than there are wolves', () => {
  const game = gameOf('werewolf werewolf hoodlum').upTo('hoodlum');
  game.tap('Di');
  expect(() => game.answer()).toThrow('Pick 1 more player.');
  game.tap('Ed');
  expect(game.prompt.unfinished).toBeNull();
});

test('a pair is picked whole, and a third tap replaces the second', () => {
  const game = gameOf('werewolf cupid').upTo('cupid');
  game.tap('Cy');
  expect(game.prompt.unfinished).toBe('Pick 1 more player.');
  expect(() => game.answer()).toThrow('Pick 1 more player.');
  game.tap('Di');
  game.tap('Ed');
  expect(picked(game)).toEqual(['Cy', 'Ed']);
  const answer = { type: 'answer', promptId: game.prompt.id };
  expect(game.refusalOf({ ...answer, players: [0, 1, 2, 3] })).toBe('That is one pick too many.');
  expect(game.refusalOf({ ...answer, players: [0, 1] })).toBeNull();
});

test('dropping a pick drops those that leaned on it', () => {
  const game = gameOf('werewolf warlock').upTo('werewolf').pick('Cy');
  for (const name of ['Cy', 'Di', 'Di']) game.tap(name);
  expect(picked(game)).toEqual(['Cy']);
  for (const name of ['Di', 'Cy']) game.tap(name);
  expect(picked(game)).toEqual([]);
});

test('by day a tile picks only after Accuse or Eliminate', () => {
  const game = gameOf('werewolf village-idiot').night();
  expect([game.prompt.pick, game.secrets, game.prompt.confirmLabel]).toEqual([null, [], 'End day']);
  game.choose('eliminate');
  expect(game.prompt).toMatchObject({ unfinished: 'Tap a player.', confirmLabel: 'Eliminate' });
  game.tap('Cy');
  game.choose('eliminate');
  expect([game.prompt.confirmLabel, game.secrets]).toEqual([
    'Eliminate Cy',
    ['Bo, the Village Idiot, must vote to eliminate.'],
  ]);
  game.choose('accuse');
  expect([picked(game), game.secrets]).toEqual([[], []]);
});

test('a tie spares, and the next day starts clean', () => {
  const game = gameOf('werewolf').night();
  game.answer('accuse', 'Bo');
  expect([game.tile('Bo').accused, game.tile('Cy').accused, game.prompt.unfinished]).toEqual([
    true,
    false,
    'Give the verdict first.',
  ]);
  game.choose('tally');
  for (const hands of [-1, 9, 1.5]) expect(() => game.countHands(hands)).toThrow('Count from 0 to 8 hands.');
  game.countHands(8);
  expect(game.prompt.confirmLabel).toBe('Eliminate Bo');
  game.countHands(4);
  expect(game.prompt.tally).toEqual({
    target: 1,
    title: 'Count votes',
    why: null,
    hands: 4,
    maxHands: 8,
    voters: [],
    watched: [],
    votesFor: 4,
    votesAgainst: 4,
    eliminates: false,
  });
  expect([game.pick().prompt.kind, game.out]).toEqual(['day', []]);
  game.answer('accuse', 'Bo');
  game.answer('end-day');
  expect([game.tile('Bo').accused, game.night().prompt.tally]).toEqual([false, null]);
});

test('a tally asks only about the hands that change the count', () => {
  const game = gameOf('werewolf mayor').night();
  game.answer('accuse', 'Cy');
  game.choose('tally');
  game.tap('Bo');
  expect(game.prompt.tally).toMatchObject({
    hands: 1,
    watched: [{ id: 1, question: 'Is Bo’s hand up?', raised: true }],
    votesFor: 2,
    votesAgainst: 7,
  });
  expect([game.prompt.pick, picked(game)]).toEqual([null, []]);
  game.countHands(0);
  expect(game.prompt.tally).toMatchObject({ watched: [{ raised: false }], votesFor: 0, votesAgainst: 9 });
});

test('a day has one elimination, and its clock runs out once', () => {
  const game = gameOf('werewolf').night();
  game.answer('eliminate', 'Bo');
  expect(game.board.day).toMatchObject({ eliminations: 1, eliminationsLeft: 0 });
  expect(() => game.choose('accuse')).toThrow('The village has had its vote today.');
  for (const next of [() => {}, () => {}, () => game.day()]) {
    next();
    game.send({ type: 'dayClockRanOut' });
  }
  expect(game.game.state.clocksRunOut).toBe(1);
});

test('an answer that names its own players ignores the draft, and is refused for the same reasons as a tap', () => {
  const game = gameOf('werewolf cupid').upTo('cupid');
  game.tap('Cy');
  game.send({ type: 'answer', promptId: game.prompt.id, players: [2, 3] });
  expect(game.night({ werewolf: 'Cy' }).out).toEqual(['Cy', 'Di']);

  const answer = { type: 'answer', promptId: game.prompt.id };
  expect(game.refusalOf({ ...answer, optionId: 'accuse', players: [2] })).toBe('Cy is out of the game.');
  expect(game.refusalOf({ ...answer, optionId: 'fly', players: [0] })).toBe('That choice is not open now.');
});

test('a tap is stale once a correction has given the call to another player', () => {
  const game = gameOf('werewolf').upTo('werewolf');
  const tap = { type: 'tapPlayer', promptId: game.prompt.id, player: 3 };
  game.send({ type: 'swapRoles', player: 0, other: 1 });
  expect(game.refusalOf(tap)).toBe('That step has already been answered.');
});

test('picks that an option can’t take are dropped when it is chosen', () => {
  const game = gameOf('werewolf magician').upTo('magician');
  game.choose('silence');
  game.tap('Bo');
  game.choose('check');
  expect([chosen(game), picked(game)]).toEqual(['check', []]);
});

test('a count of no hands spares', () => {
  const game = gameOf('werewolf').night();
  game.answer('accuse', 'Bo');
  expect(() => game.tap('Cy')).toThrow('Nobody needs picking now.');
  game.choose('tally');
  expect(game.pick().prompt.say[0]).toBe('Bo is spared.');
});
