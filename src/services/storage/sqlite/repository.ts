import { photoIdsOf } from '../../../engine/seating';
import { SINGLETON_KEY, type Change, type Repository } from '../types';
import { remembering, type Database, type Reader, type Sql } from './database';
import { deckRows, readDecks, writeDeck } from './decks';
import { sqliteFigures } from './figures';
import { readRecords, RECORD_KINDS, writeRecord } from './keyValueRecords';
import { countWins, listGames } from './listGames';
import { migrate, MIGRATIONS, recreateTables } from './migrations';
import { gamesNaming, playersPhotos, readGame, runningGameId } from './readGames';
import { deleteGame, writeGame, type StoredGame } from './writeGames';

const KINDS_AT_START = RECORD_KINDS.filter((kind) => kind !== 'people');
const DECKS_AT_START = 20;

/** Applies one change, and gives what is then known of the game in hand. */
async function apply(sql: Sql, change: Change, known: StoredGame | null): Promise<StoredGame | null> {
  switch (change.place) {
    case 'everything':
      await recreateTables(sql);
      return null;
    case 'games':
      if (change.value) return writeGame(sql, change.value, known);
      await deleteGame(sql, change.key);
      return known?.record.setup.id === change.key ? null : known;
    case 'decks':
      await writeDeck(sql, change.key, change.value);
      return known;
    default:
      await writeRecord(sql, change);
      return known;
  }
}

export async function readLibrary(sql: Sql, mostDecks = Infinity): ReturnType<Repository['open']> {
  const rows = await deckRows(sql);
  const { decks, damage: damagedDecks } = await readDecks(sql, rows.slice(0, mostDecks));
  const { records, damage } = await readRecords(sql, KINDS_AT_START);
  return {
    decks,
    unreadDeckRows: rows.slice(mostDecks),
    records,
    runningGameId: await runningGameId(sql),
    damage: [...damagedDecks, ...damage],
  };
}

export async function photosInUse(sql: Sql): Promise<string[]> {
  const { records } = await readRecords(sql, ['seating']);
  return [...(await playersPhotos(sql)), ...photoIdsOf(records.seating.get(SINGLETON_KEY)?.seats ?? [])];
}

export function sqliteRepository(database: Database): Repository {
  let gameInHand: StoredGame | null = null;
  /** What has been read of the games since the last write. Screens ask again whenever they come into view. */
  const answers = new Map<string, unknown[]>();
  const history: Database<Reader> = (work) => database((sql) => work(remembering(sql, answers)));

  return {
    open: () =>
      database(async (sql) => {
        answers.clear();
        await migrate(sql, MIGRATIONS);
        return readLibrary(sql, DECKS_AT_START);
      }),

    write: (changes) =>
      database(async (sql) => {
        let known = gameInHand;
        // After a failure nothing is taken for granted, and the next save writes the game whole.
        gameInHand = null;
        answers.clear();
        await sql.withTransactionAsync(async () => {
          for (const change of changes) known = await apply(sql, change, known);
        });
        gameInHand = known;
      }),

    readGame: (id) =>
      database(async (sql) => {
        gameInHand = { record: await readGame(sql, id), players: [] };
        return gameInHand.record;
      }),

    listGames: (limit, unsaved) => history((sql) => listGames(sql, limit, unsaved)),

    countWins: (unsaved) => history((sql) => countWins(sql, unsaved)),

    readDecks: (rows) => database((sql) => readDecks(sql, rows)),

    readPeople: () => database((sql) => readRecords(sql, ['people', 'reported'])),

    figures: (unsaved) => sqliteFigures(history, unsaved),

    gamesNaming: (ids) => database((sql) => gamesNaming(sql, ids)),

    compact: () => database((sql) => sql.execAsync('VACUUM')),

    photosInUse: () => database(photosInUse),

    withTables: (work) =>
      database((sql) => {
        gameInHand = null;
        answers.clear();
        return work(sql);
      }),
  };
}
