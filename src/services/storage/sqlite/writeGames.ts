import type { GameEvent, GameRecord } from '../../../engine';
import type { SavedGame } from '../types';
import { checksumOf, withEventChecksum } from './checksum';
import { putRows, type Row, type Sql } from './database';
import { listingCells, playerRows } from './gameRows';

/** What the database is known to hold of a game, so that a save can write just the difference. */
export interface StoredGame {
  record: GameRecord;
  players: readonly Row[];
}

function progressCells(game: SavedGame): Row {
  const { record, summary, playedAt } = game;
  const { id: _id, deckName: _deckName, startedAt: _startedAt, ...standing } = listingCells(game);
  const { stepIndex, endedAt } = summary;
  return {
    ...standing,
    stepIndex,
    endedAt,
    playedAt,
    draft: JSON.stringify(record.draft),
    eventCount: record.events.length,
  };
}

function eventRow(gameId: string, event: GameEvent): Row {
  return withEventChecksum({ gameId, ...event, fact: JSON.stringify(event.fact) });
}

/** An event is only ever kept with all those before it, so the search can start at the end. */
function sharedEventCount(stored: readonly GameEvent[], events: readonly GameEvent[]): number {
  let count = Math.min(stored.length, events.length);
  while (count > 0 && stored[count - 1] !== events[count - 1]) count -= 1;
  return count;
}

function differs(row: Row, stored: Row | undefined): boolean {
  return Object.keys(row).some((column) => row[column] !== stored?.[column]);
}

async function deleteInsides(sql: Sql, gameIds: readonly string[]): Promise<void> {
  for (const table of ['events', 'players'])
    await sql.runAsync(`DELETE FROM ${table} WHERE gameId IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(gameIds),
    ]);
}

export async function deleteGame(sql: Sql, id: string): Promise<void> {
  await deleteInsides(sql, [id]);
  await sql.runAsync('DELETE FROM games WHERE id = ?', [id]);
}

function gameRow(game: SavedGame): Row {
  const { deckId, mode } = game.record.setup;
  const setup = JSON.stringify(game.record.setup);
  return {
    ...listingCells(game),
    ...progressCells(game),
    deckId,
    mode,
    setup,
    setupChecksum: checksumOf(setup),
  };
}

/** Replaces all the rows of these games, in as many statements for many as for one. */
export async function writeWholeGames(sql: Sql, games: readonly SavedGame[]): Promise<void> {
  const records = games.map(({ record }) => record);
  await putRows(sql, 'games', games.map(gameRow));
  await deleteInsides(
    sql,
    records.map(({ setup }) => setup.id),
  );
  await putRows(
    sql,
    'events',
    records.flatMap(({ setup, events }) => events.map((event) => eventRow(setup.id, event))),
  );
  await putRows(sql, 'players', games.flatMap(playerRows));
}

/** Makes the game's rows match `game`. With nothing known of them, it writes them all. */
export async function writeGame(sql: Sql, game: SavedGame, stored: StoredGame | null): Promise<StoredGame> {
  const { setup, events } = game.record;
  const players = playerRows(game);
  const written = { record: game.record, players };
  if (stored?.record.setup !== setup) {
    await writeWholeGames(sql, [game]);
    return written;
  }

  const progress = progressCells(game);
  const assignments = Object.keys(progress).map((column) => `${column} = ?`);
  await sql.runAsync(`UPDATE games SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(progress),
    setup.id,
  ]);

  const shared = sharedEventCount(stored.record.events, events);
  if (shared !== stored.record.events.length) {
    await sql.runAsync('DELETE FROM events WHERE gameId = ? AND seq >= ?', [setup.id, shared]);
  }
  const newEvents = events.slice(shared).map((event) => eventRow(setup.id, event));
  await putRows(sql, 'events', newEvents);

  // An undo or a rewind can take a latecomer back.
  if (players.length !== stored.players.length)
    await sql.runAsync('DELETE FROM players WHERE gameId = ? AND number >= ?', [setup.id, players.length]);
  const changedPlayers = players.filter((row, seat) => differs(row, stored.players[seat]));
  await putRows(sql, 'players', changedPlayers);
  return written;
}
