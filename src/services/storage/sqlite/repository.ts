import { photoIdsOf } from '../../../engine/seating/seats';
import { ONLY, type Change, type Repository } from '../types';
import type { Database, Sql } from './database';
import { readDecks, writeDeck } from './decks';
import { migrate, MIGRATIONS, recreateTables } from './migrations';
import { countWins, listGames, playersPhotos, readGame, runningGameId } from './readGames';
import { readShelves, writeShelf } from './shelves';
import { deleteGame, writeGame, type StoredGame } from './writeGames';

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
      await writeShelf(sql, change);
      return known;
  }
}

export function sqliteRepository(database: Database): Repository {
  let gameInHand: StoredGame | null = null;

  return {
    open: () =>
      database(async (sql) => {
        await migrate(sql, MIGRATIONS);
        // Deleted names would otherwise stay readable in the file's free pages.
        await sql.execAsync('PRAGMA secure_delete = ON');
        const { decks, damage: damagedDecks } = await readDecks(sql);
        const { shelves, damage } = await readShelves(sql);
        return {
          decks,
          shelves,
          runningGameId: await runningGameId(sql),
          damage: [...damagedDecks, ...damage],
        };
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

    listGames: (limit) => database((sql) => listGames(sql, limit)),

    countWins: (exceptIds) => database((sql) => countWins(sql, exceptIds)),

    photosInUse: () =>
      database(async (sql) => {
        const { shelves } = await readShelves(sql);
        return [...(await playersPhotos(sql)), ...photoIdsOf(shelves.seating.get(ONLY)?.seats ?? [])];
      }),
  };
}
