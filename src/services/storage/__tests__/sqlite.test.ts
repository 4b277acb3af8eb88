import {
  bytesOf,
  columnOf,
  nodeRepository,
  nodeSql,
  rowsOf,
  sqliteFile,
} from '../../../../test/storage/nodeSql';
import { deckChange, gameChange, plainRoles, sampleDeck, setupFor } from '../../../../test/storage/samples';
import { play, resumeGame, startGame } from '../../../engine';
import { migrate, MIGRATIONS, type Migration } from '../sqlite/migrations';
import { convertRecords } from '../sqlite/migrations/convert';
import { SINGLETON_KEY } from '../types';

const NOW = '2027-01-01T20:00:00.000Z';

async function withBigGame() {
  const file = await sqliteFile();
  const statements: [source: string, params: unknown[]][] = [];
  const repository = nodeRepository(file, (...statement) => statements.push(statement));
  const game = startGame(
    setupFor({ id: 'g', roles: plainRoles(68), names: ['Zebedee'], photoIds: ['z.jpg'] }),
  );
  await repository.open();
  await repository.write([gameChange(game), deckChange(sampleDeck(1))]);
  statements.length = 0;
  const rowsWritten = () => columnOf(file, 'SELECT total_changes()')[0] as number;
  return { file, repository, game, statements, rowsWritten };
}

it('saves a death with three statements, and writes only the rows that changed', async () => {
  const { repository, game, statements, rowsWritten } = await withBigGame();
  const after = play(game, { type: 'eliminate', player: 2, quietly: true }, NOW).game;
  const before = rowsWritten();
  await repository.write([gameChange(after)]);
  expect(statements.map(([source]) => source.split(' ')[0])).toEqual([
    'BEGIN',
    'UPDATE',
    'REPLACE',
    'REPLACE',
    'COMMIT',
  ]);
  expect(rowsWritten() - before).toBe(after.events.length + 2);
});

it('does not write the events of a resumed game again', async () => {
  const { repository, game, statements } = await withBigGame();
  await repository.write([gameChange(play(game, { type: 'note', player: 2, text: 'Shifty' }, NOW).game)]);
  const resumed = resumeGame(await repository.readGame('g'));
  statements.length = 0;
  await repository.write([gameChange(resumed)]);
  expect(statements.filter(([source]) => / events /.test(source))).toEqual([]);
});

it('has the Game, Player and GameEvent records with their fields', async () => {
  const { file, repository, game } = await withBigGame();
  await repository.write([gameChange(play(game, { type: 'eliminate', player: 0, quietly: true }, NOW).game)]);
  expect(rowsOf(file, 'SELECT * FROM games')[0]).toMatchObject({
    id: 'g',
    deckId: null,
    mode: 'quick',
    phase: expect.any(String),
    round: 1,
    stepIndex: 0,
    winner: null,
    startedAt: game.setup.startedAt,
    endedAt: null,
  });
  expect(rowsOf(file, 'SELECT * FROM players WHERE seat = 0')[0]).toEqual({
    id: 'g/0',
    gameId: 'g',
    number: 0,
    seat: 0,
    personId: null,
    name: 'Zebedee',
    photoUri: 'z.jpg',
    roleId: 'werewolf',
    cardCode: null,
    alive: 0,
    statuses: '[]',
    startedAt: game.setup.startedAt,
    team: null,
    dealtRoleId: null,
    won: null,
    diedFirst: null,
  });
  expect(rowsOf(file, "SELECT * FROM events WHERE type = 'eliminate'")[0]).toMatchObject({
    id: expect.stringMatching(/^g#\d+$/),
    gameId: 'g',
    round: 1,
    actorPlayerId: null,
    targetPlayerId: 'g/0',
    createdAt: NOW,
  });
});

it('neither scans nor sorts the games to start, or to list a page of them', async () => {
  const { file, repository, statements } = await withBigGame();
  await repository.open();
  await repository.readGame('g');
  await repository.listGames(40, []);
  const steps = statements
    .filter(([source]) => /FROM (games|events|players)/.test(source))
    .flatMap(([source, params]) => rowsOf<{ detail: string }>(file, `EXPLAIN QUERY PLAN ${source}`, params));
  const plan = steps.map((step) => step.detail);
  // The one sort is of the games that are not saved yet.
  expect(plan.filter((_, at) => plan[at + 1]?.includes('B-TREE'))).toEqual([
    expect.stringContaining('json_each'),
  ]);
  const reads = plan.filter((detail) => / (games|events|players)\b/.test(detail));
  expect(reads).toEqual(Array(5).fill(expect.stringMatching(/USING (INDEX|PRIMARY KEY)/)));
});

it.each([
  { place: 'games', key: 'g', value: null },
  { place: 'everything', key: SINGLETON_KEY, value: null },
] as const)('leaves no trace of a name in the file after deleting $place', async (deletion) => {
  const { file, repository } = await withBigGame();
  expect(bytesOf(file).includes('Zebedee')).toBe(true);
  await repository.write([deletion]);
  expect(bytesOf(file).includes('Zebedee')).toBe(false);
});

it('takes overlapping writes in turn, and loses only the bad one', async () => {
  const { repository } = await withBigGame();
  const decks = [sampleDeck(2), sampleDeck(3, { name: undefined }), sampleDeck(4)];
  const outcomes = await Promise.allSettled(decks.map((deck) => repository.write([deckChange(deck)])));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await repository.open()).decks.map((deck) => deck.name)).toEqual(['Deck 4', 'Deck 2', 'Deck 1']);
});

describe('a migration', () => {
  it('runs only the steps that are missing', async () => {
    const { file } = await withBigGame();
    const steps: Migration[] = [
      ...MIGRATIONS,
      (sql) => sql.execAsync('ALTER TABLE decks RENAME COLUMN name TO title'),
      (sql) => sql.execAsync("UPDATE decks SET title = 'New'"),
    ];
    await migrate(nodeSql(file), steps);
    expect(columnOf(file, 'PRAGMA user_version')).toEqual([steps.length]);
    expect(columnOf(file, 'SELECT title FROM decks')).toEqual(['New']);
  });

  it('converts the sound records of a kind, and leaves damaged ones as they are', async () => {
    const { file } = await withBigGame();
    file.run(`INSERT INTO keyValueRecords VALUES
      ('names', 'a', '"ada"'), ('names', 'b', '{'), ('names', 'c', '7'), ('names', 'd', '"di"'), ('other', 'e', '"ed"')`);
    await convertRecords(nodeSql(file), 'names', (name) => (name as string).toUpperCase());
    expect(columnOf(file, 'SELECT value FROM keyValueRecords')).toEqual(['"ADA"', '{', '7', '"DI"', '"ed"']);
  });
});
