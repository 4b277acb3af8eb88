import { gameOf } from '../../../../test/games';
import { resumeGame } from '../..';

const undo = { type: 'undo' };
const reopened = ({ setup, events, draft }) =>
  resumeGame(JSON.parse(JSON.stringify({ setup, events, draft })));

test('a guard that was undone protects nobody, and bars nobody', () => {
  const game = gameOf('werewolf bodyguard').upTo('bodyguard').pick('Cy');
  game.send(undo);
  game.pick('Di').night({ werewolf: 'Cy' }).day().upTo('bodyguard');
  expect(game.out).toEqual(['Cy']);
  expect(game.board.tiles.map(({ barred }) => barred).slice(0, 5)).toEqual([
    null,
    'Bo must guard someone else.',
    'Cy is out of the game.',
    'Di was picked last night.',
    null,
  ]);
});

test('undo clears a pick before it takes back a step', () => {
  const game = gameOf('werewolf seer').upTo('seer');
  game.tap('Ann');
  game.send(undo);
  expect([game.prompt.title, game.tile('Ann').picked]).toEqual(['Seer', false]);
  game.send(undo);
  expect(game.prompt.title).toBe('Werewolves');
});

test('undo reaches from an unconfirmed dawn into its night, and no further than a phase', () => {
  const game = gameOf('werewolf');
  expect(game.board.canUndo).toBe(false);
  game.upTo('werewolf').pick('Bo');
  expect(game.board).toMatchObject({ phase: 'dawn', canUndo: true });
  game.send(undo);
  expect([game.prompt.title, game.out]).toEqual(['Werewolves', []]);

  for (const next of [() => game.night(), () => game.day()]) {
    next();
    expect(game.board.canUndo).toBe(false);
    expect(game.refusalOf(undo)).toBe('There is nothing to undo in this phase.');
  }
});

test('an option chosen at the start of a day can be undone', () => {
  const game = gameOf('werewolf').night();
  game.choose('accuse');
  expect(game.board.canUndo).toBe(true);
  game.send(undo);
  expect(game.prompt.pick).toBeNull();
});

test('undo on Game Over returns to the day, or to the dawn, that ended it', () => {
  const byDay = gameOf('werewolf').night().day({ eliminate: 'Ann' });
  expect(byDay.refusalOf({ type: 'sendHome', player: 1, quietly: true })).toBe('The game is over.');
  byDay.send(undo);
  expect([byDay.board.phase, byDay.board.round, byDay.out]).toEqual(['day', 1, []]);

  const atDawn = gameOf('werewolf tanner').night({ werewolf: 'Bo' });
  atDawn.send(undo);
  expect(atDawn.board.phase).toBe('dawn');
  atDawn.send(undo);
  expect([atDawn.prompt.title, atDawn.out]).toEqual(['Werewolves', []]);
});

test('rewinding to a night’s heading reopens the day before it', () => {
  const game = gameOf('werewolf')
    .night({ werewolf: 'Bo' })
    .day({ eliminate: 'Cy' })
    .night({ werewolf: 'Di' });
  game.send({ type: 'rewind', actionId: game.log().find(({ text }) => text === 'Night 2').actionId });
  expect([game.board.phase, game.board.round, game.out]).toEqual(['day', 1, ['Bo', 'Cy']]);
});

test('a rewind can’t land in the middle of an action, or outside the game', () => {
  const game = gameOf('werewolf').night({ werewolf: 'Bo' });
  const { seq } = game.game.events.find((event) => event.seq !== event.actionId);
  for (const actionId of [seq, -1, 9999]) {
    expect(game.refusalOf({ type: 'rewind', actionId })).toBe('That moment is not in this game.');
  }
});

test('a second tap on the same prompt is refused', () => {
  const game = gameOf('werewolf').night();
  const accuse = { type: 'answer', promptId: game.prompt.id, optionId: 'accuse', players: [1] };
  game.send(accuse);
  game.answer('spare');
  expect(game.refusalOf(accuse)).toBe('That step has already been answered.');
});

test('a stored game reopens at the same step, with its picks', () => {
  const game = gameOf('werewolf bodyguard seer').night().day().upTo('bodyguard').pick('Di').pick('Di');
  game.tap('Ann');
  const { board } = game;
  game.game = reopened(game.game);
  expect(game.board).toEqual(board);
  expect(game.night().out).toEqual([]);
});

test('a damaged record is refused', () => {
  const { game } = gameOf('werewolf').night({ werewolf: 'Bo' });
  const withFact = (fact) => ({ ...game, events: [{ ...game.events[0], fact }] });
  expect(() => reopened({ ...game, events: game.events.filter(({ seq }) => seq !== 2) })).toThrow(
    'lost an event',
  );
  expect(() => reopened(withFact({ kind: 'what' }))).toThrow('Unknown event');
  expect(() => reopened(withFact({ kind: 'revived', player: 99 }))).toThrow('no player 99');
  expect(() => reopened({ ...game, setup: { ...game.setup, deal: [{ roleId: 'nobody' }] } })).toThrow(
    'Unknown role',
  );
});

test('events carry their type, actor, target, round and phase', () => {
  const game = gameOf('werewolf bodyguard seer hunter').night({
    bodyguard: 'Ed',
    werewolf: 'Di',
    seer: 'Ann',
  });
  game.send({ type: 'revive', player: 3 });
  game.send({ type: 'rename', player: 7, name: 'Hank' });
  game.send({ type: 'note', player: 5, text: 'Quiet' });
  game.answer('accuse', 'Gus');
  const rows = game.game.events.map(
    ({ phase, round, type, actor, target }) => `${phase} ${round} ${type} ${actor} ${target}`,
  );
  expect([...new Set(rows)]).toEqual([
    'night 1 note null null',
    'night 1 wake 1 null',
    'night 1 ability 1 4',
    'night 1 protect 1 4',
    'night 1 wake 0 null',
    'night 1 target 0 3',
    'night 1 wake 2 null',
    'night 1 inspect 2 0',
    'night 1 ability 2 0',
    'dawn 1 note null null',
    'dawn 1 eliminate 0 3',
    'dawn 1 ability 3 3',
    'dawn 1 note null 3',
    'day 1 note null null',
    'day 1 revive null 3',
    'day 1 note null 7',
    'day 1 note null 5',
    'day 1 target null 6',
  ]);
});

test('an undo replays only the current phase, in a reopened game too', () => {
  const game = gameOf('werewolf').night().day().night();
  const dayBegan = game.log().find(({ text }) => text === 'Day 2').actionId;
  game.answer('accuse', 'Bo');
  const { checkpoint } = game.game;
  expect([checkpoint.count, reopened(game.game).checkpoint.count]).toEqual([dayBegan, dayBegan]);
  game.send(undo);
  expect(game.game.checkpoint).toBe(checkpoint);
});

test('stored taps that the open prompt would not take are dropped', () => {
  const { game } = gameOf('werewolf seer').upTo('seer');
  const draftOf = (draft) => reopened({ ...game, draft: { ...game.draft, ...draft } }).draft;
  expect(draftOf({ players: [0] }).players).toEqual([0]);
  expect([draftOf({ players: [1] }), draftOf({ optionId: 'fly' })]).toEqual([game.draft, game.draft]);
});

test('a game goes by its own deal, whatever the catalog now says of a card', () => {
  const game = gameOf('werewolf lycan');
  const { setup } = game.game;
  const deal = setup.deal.map((card) =>
    card.roleId === 'lycan' ? { ...card, team: 'werewolf', wolf: true } : card,
  );
  game.game = reopened({ ...game.game, setup: { ...setup, deal } });
  expect(game.tile('Bo')).toMatchObject({ team: 'werewolf', wolf: true, role: { team: 'werewolf' } });
  expect(game.night().day({ eliminate: 'Ann' }).board.phase).toBe('night');
});
