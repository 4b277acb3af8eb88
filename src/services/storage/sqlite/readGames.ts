import * as v from 'valibot';
import type { GameRecord } from '../../../engine';
import { json, whole } from '../schemas/common';
import { parseGame } from '../schemas/game';
import { checksumOf, EVENT_COLUMNS, eventChecksum } from './checksum';
import type { Row, Sql } from './database';

const GameRow = v.pipe(
  v.object({
    setup: v.string(),
    setupChecksum: whole,
    eventCount: whole,
    log: v.string(),
    draft: v.fallback(json(v.unknown()), null),
  }),
  v.check(({ setup, setupChecksum }) => checksumOf(setup) === setupChecksum),
);

// A game's events come as one JSON text: fetching thousands of rows one by one takes several times as long.
const EVENT = [...EVENT_COLUMNS, 'checksum'].map((column) => `'${column}', ${column}`).join();
const GAMES = `SELECT id, setup, setupChecksum, eventCount, draft,
  (SELECT json_group_array(json_object(${EVENT})) FROM (SELECT * FROM events WHERE gameId = games.id ORDER BY seq)) AS log
  FROM games WHERE id IN (SELECT value FROM json_each(?))`;

function parseRows(game: unknown): GameRecord {
  const { setup, eventCount, log, draft } = v.parse(GameRow, game);
  const rows: Row[] = JSON.parse(log);
  const intact = rows.filter((row) => eventChecksum(row) === row.checksum).length;
  if (intact !== eventCount || intact !== rows.length)
    throw new Error(`The game has ${intact} of ${eventCount} events`);
  const events = rows.map((row) => ({ ...row, fact: JSON.parse(String(row.fact)) }));
  return parseGame({ setup: JSON.parse(setup), events, draft });
}

/** Rejects when the disk fails. The function that it gives throws for a game that is missing or damaged. */
export async function fetchGames(sql: Sql, ids: readonly string[]): Promise<(id: string) => GameRecord> {
  const games = await sql.getAllAsync<Row>(GAMES, [JSON.stringify(ids)]);
  return (id) => parseRows(games.find((game) => game.id === id));
}

export async function readGame(sql: Sql, id: string): Promise<GameRecord> {
  return (await fetchGames(sql, [id]))(id);
}

export async function runningGameId(sql: Sql): Promise<string | null> {
  const [last] = await sql.getAllAsync<{ id: string; phase: string }>(
    'SELECT id, phase FROM games ORDER BY playedAt DESC, rowid DESC LIMIT 1',
    [],
  );
  return last && last.phase !== 'over' ? last.id : null;
}

/** Reads every game through, so it is only for a rare use. A damaged game is found by its players' rows. */
export function gamesNaming(sql: Sql, ids: readonly string[]): Promise<{ id: string; playedAt: string }[]> {
  const holdsOne = (column: string): string =>
    `EXISTS (SELECT 1 FROM json_each(?1) WHERE instr(${column}, '"' || value || '"'))`;
  return sql.getAllAsync(
    `SELECT id, playedAt FROM games WHERE ${holdsOne('setup')}
    OR id IN (SELECT gameId FROM events WHERE instr(fact, '"personId"') AND ${holdsOne('fact')})
    OR id IN (SELECT gameId FROM players WHERE personId IN (SELECT value FROM json_each(?1)))`,
    [JSON.stringify(ids)],
  );
}

export async function playersPhotos(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ photoUri: string }>(
    'SELECT DISTINCT photoUri FROM players WHERE photoUri IS NOT NULL',
    [],
  );
  return rows.map((row) => row.photoUri);
}
