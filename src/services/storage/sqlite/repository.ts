import { photoIdsOf } from '../../../engine/seating/seats';
import { SINGLETON_KEY, type Change, type Library, type Repository } from '../types';
import type { Database, Sql } from './database';
import { readDecks, writeDeck } from './decks';
import { sqliteFigures } from './figures';
import { readRecords, RECORD_KINDS, writeRecord } from './keyValueRecords';
import { countWins, listGames } from './listGames';
import { migrate, MIGRATIONS, recreateTables } from './migrations';
import { gamesNaming, playersPhotos, readGame, runningGameId } from './readGames';
import { deleteGame, writeGame, type StoredGame } from './writeGames';

const KINDS_AT_START = RECORD_KINDS.filter((kind) => kind !== 'people');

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

export async function readLibrary(sql: Sql): Promise<Library> {
  const { decks, damage: damagedDecks } = await readDecks(sql);
  const { records, damage } = await readRecords(sql, KINDS_AT_START);
  return {
    decks,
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

  return {
    open: () =>
      database(async (sql) => {
        await migrate(sql, MIGRATIONS);
        return readLibrary(sql);
      }),

    write: (changes) =>
      database(async (sql) => {
        let known = gameInHand;
        // After a failure nothing is taken for granted, and the next save writes the game whole.
        gameInHand = null;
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

    listGames: (limit, unsaved) => database((sql) => listGames(sql, limit, unsaved)),

    countWins: (unsaved) => database((sql) => countWins(sql, unsaved)),

    readPeople: () => database((sql) => readRecords(sql, ['people', 'reported'])),

    figures: (unsaved) => sqliteFigures(database, unsaved),

    gamesNaming: (ids) => database((sql) => gamesNaming(sql, ids)),

    compact: () => database((sql) => sql.execAsync('VACUUM')),

    photosInUse: () => database(photosInUse),

    withTables: (work) =>
      database((sql) => {
        gameInHand = null;
        return work(sql);
      }),
  };
}
