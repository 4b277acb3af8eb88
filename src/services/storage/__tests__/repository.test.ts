import { botAnswer, botMeddling, playBotGame } from '../../../../scripts/playtest/bot';
import { answerTo } from '../../../../test/quietGame';
import { nodeRepository, sqliteFile } from '../../../../test/storage/nodeSql';
import {
  deckChange,
  gameChange,
  plainRoles,
  recordOf,
  sampleDeck,
  setupFor,
  SEVEN_ROLES,
  type SampleTable,
} from '../../../../test/storage/samples';
import { play, startGame, summarize } from '../../../engine';
import { seededRandom } from '../../../engine/random';
import { newSeating } from '../../../engine/seating/deal';
import { noRecords } from '../schemas/keyValueRecords';
import { SINGLETON_KEY } from '../types';

const NOW = '2027-01-01T20:00:00.000Z';
const ODD_TEXTS = [
  "O'Hara",
  '"Bo"',
  "'); DROP TABLE games;--",
  '<b>&amp;</b>',
  'שרה ليلى',
  '👩‍👩‍👧‍👧🐺',
  '007',
  'null',
  '[1]\\',
];
const EMPTY = { decks: [], records: noRecords(), runningGameId: null, unreadDeckRows: [], damage: [] };

const begun = (table: Partial<SampleTable> = {}) => startGame(setupFor({ roles: SEVEN_ROLES, ...table }));
const onDay = (day: number) => `2027-01-0${day}T20:00:00.000Z`;

function wonByVillage(table: Partial<SampleTable>) {
  let game = begun(table);
  while (summarize(game).phase !== 'day') game = play(game, answerTo(game), NOW).game;
  return play(game, { type: 'eliminate', player: 0, quietly: true }, NOW).game;
}

describe('the repository', () => {
  async function opened(beforeWrite = () => {}) {
    const repository = nodeRepository(await sqliteFile(), (source) => source === 'COMMIT' && beforeWrite());
    expect(await repository.open()).toEqual(EMPTY);
    return repository;
  }

  it('keeps, replaces and deletes decks, last changed first', async () => {
    const repository = await opened();
    const edited = sampleDeck(1, {
      showRoleInfo: true,
      information: 'high',
      requiredRoleIds: ['seer'],
      targetBalance: -3,
      updatedAt: NOW,
    });
    await repository.write([1, 2, 3].map((number) => deckChange(sampleDeck(number))));
    await repository.write([deckChange(edited), { place: 'decks', key: sampleDeck(2).id, value: null }]);
    expect((await repository.open()).decks).toEqual([edited, sampleDeck(3)]);
  });

  it('keeps odd text as text, in decks, games and keys', async () => {
    const repository = await opened();
    const game = begun({ roles: plainRoles(9), names: ODD_TEXTS, deckName: '007' });
    const codes = [...ODD_TEXTS, '__proto__', 'a\u0000b', 'a\u0000c', '\ud83d'];
    await repository.write([
      gameChange(game),
      ...ODD_TEXTS.map((name, at) => deckChange(sampleDeck(20 - at, { name }))),
      ...codes.map((key) => ({ place: 'taughtCards' as const, key, value: 'seer' })),
    ]);
    const { decks, records } = await repository.open();
    expect(decks.map((deck) => deck.name)).toEqual(ODD_TEXTS);
    expect([...records.taughtCards.keys()]).toEqual(codes);
    expect(await repository.readGame(game.setup.id)).toEqual(recordOf(game));
    expect(await repository.listGames(1, [])).toMatchObject([{ deckName: '007' }]);
  });

  it('matches memory through play, corrections, undo and rewind', async () => {
    const repository = await opened();
    const random = seededRandom(5);
    let game = begun({ roles: plainRoles(20) });
    for (let turn = 0; turn < 150; turn++) {
      const meddles = summarize(game).phase === 'over' || random(3) === 0;
      game = play(game, (meddles ? botMeddling : botAnswer)(game, random), NOW).game;
      if (random(3) === 0) continue;
      await repository.write([gameChange(game)]);
      expect(await repository.listGames(1, [])).toMatchObject([{ phase: summarize(game).phase }]);
      if (turn % 10 === 0) expect(await repository.readGame(game.setup.id)).toEqual(recordOf(game));
    }
  });

  it('keeps the taps that are not confirmed yet', async () => {
    const repository = await opened();
    const game = begun();
    const draft = { optionId: 'accuse', players: [3, 1], hands: 2 };
    await repository.write([gameChange(game)]);
    await repository.write([gameChange({ ...game, draft })]);
    expect((await repository.readGame(game.setup.id)).draft).toEqual(draft);
  });

  it('lists unfinished games first, counts wins, and names the last game played while it runs', async () => {
    const repository = await opened();
    const old = begun({ id: 'old', startedAt: onDay(1) });
    const won = [2, 3, 4].map((day) => wonByVillage({ id: `won-${day}`, startedAt: onDay(day) }));
    await repository.write([...won, old].map((game) => gameChange(game)));
    expect((await repository.listGames(3, [])).map((game) => game.id)).toEqual(['old', 'won-4', 'won-3']);
    expect(await repository.countWins([])).toEqual({ village: 3 });
    expect(await repository.countWins([{ place: 'games', key: 'won-2', value: null }])).toEqual({
      village: 2,
    });
    const unsaved = [
      wonByVillage({ id: 'old', startedAt: onDay(1) }),
      begun({ id: 'new', startedAt: onDay(2) }),
    ];
    const ahead = await repository.listGames(
      9,
      unsaved.map((game) => gameChange(game)),
    );
    expect(ahead.map((game) => game.id)).toEqual(['new', 'won-4', 'won-3', 'won-2', 'old']);
    expect((await repository.open()).runningGameId).toBeNull();
    await repository.write([gameChange(old, onDay(5))]);
    expect((await repository.open()).runningGameId).toBe('old');
  });

  it('knows which photos games and the set-up show', async () => {
    const repository = await opened();
    const next = setupFor({ roles: SEVEN_ROLES, photoIds: ['c.jpg'] });
    await repository.write([
      gameChange(begun({ id: 'first', photoIds: ['a.jpg', 'b.jpg'] })),
      gameChange(begun({ photoIds: ['b.jpg'] })),
      { place: 'seating', key: SINGLETON_KEY, value: newSeating(next, 'scan', 1, next.seats) },
    ]);
    await repository.write([{ place: 'games', key: 'first', value: null }]);
    expect(await repository.photosInUse()).toEqual(['b.jpg', 'c.jpg']);
    await expect(repository.readGame('first')).rejects.toThrow();
  });

  it('applies nothing of a write that fails', async () => {
    const beforeWrite = jest.fn();
    const repository = await opened(beforeWrite);
    await repository.write([deckChange(sampleDeck(1))]);
    beforeWrite.mockImplementationOnce(() => {
      throw new Error('The disk is full');
    });
    const write = repository.write([
      { place: 'everything', key: SINGLETON_KEY, value: null },
      gameChange(begun()),
    ]);
    await expect(write).rejects.toThrow('The disk is full');
    expect(await repository.open()).toEqual({ ...EMPTY, decks: [sampleDeck(1)] });
  });

  it('erases everything, and keeps what follows in the same write', async () => {
    const repository = await opened();
    const game = playBotGame({ roleIds: SEVEN_ROLES, seed: 1 });
    await repository.write([
      deckChange(sampleDeck(1)),
      gameChange(game),
      { place: 'people', key: 'ada', value: { name: 'Ada', mergedIds: [] } },
    ]);
    await repository.write([
      { place: 'everything', key: SINGLETON_KEY, value: null },
      deckChange(sampleDeck(2)),
    ]);
    expect(await repository.open()).toEqual({ ...EMPTY, decks: [sampleDeck(2)] });
    expect(await repository.listGames(10, [])).toEqual([]);
    expect((await repository.readPeople()).records.people.size).toBe(0);
  });
});
