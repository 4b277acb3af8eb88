import * as v from 'valibot';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { listedHeadline } from '../../../engine';
import { listingCells } from '../listing';
import { json, optionalText, timestamp, whole } from '../schemas/common';
import { PhaseSchema, WinnerSchema } from '../schemas/game';
import { RoleSchema } from '../schemas/role';
import type { Change, GameListing, WinCounts } from '../types';
import type { Cell, Sql } from './database';

/** A damaged game stays in the list, so that it can be deleted. */
const ListingRow = v.object({
  id: v.pipe(v.unknown(), v.toString()),
  deckName: v.fallback(optionalText, null),
  playerCount: v.fallback(whole, 0),
  phase: v.fallback(PhaseSchema, 'over'),
  round: v.fallback(whole, 1),
  winner: v.fallback(v.nullable(WinnerSchema), null),
  winnerRole: v.fallback(v.nullable(json(v.union([v.string(), RoleSchema]))), null),
  startedAt: v.fallback(timestamp, new Date(0).toISOString()),
});

function listingOf({ winnerRole, ...row }: v.InferOutput<typeof ListingRow>): GameListing {
  const role = typeof winnerRole === 'string' ? BUNDLED_ROLES.get(winnerRole) : (winnerRole ?? undefined);
  return { ...row, headline: row.phase === 'over' ? listedHeadline(row.winner, role) : null };
}

const COLUMNS = Object.keys(ListingRow.entries);

/** The games as they will stand once the unsaved changes are written. `unsavedParams` fills it in. */
const CURRENT_GAMES = `
  SELECT ${COLUMNS.join()}, phase = 'over' AS finished FROM games
  WHERE NOT ? AND id NOT IN (SELECT value FROM json_each(?))
  UNION ALL
  SELECT ${COLUMNS.map((column) => `value ->> '${column}'`).join()}, value ->> 'phase' = 'over' FROM json_each(?)`;

function unsavedParams(unsaved: readonly Change[]): Cell[] {
  const games = unsaved.filter((change) => change.place === 'games');
  return [
    Number(unsaved.some((change) => change.place === 'everything')),
    JSON.stringify(games.map(({ key }) => key)),
    JSON.stringify(games.flatMap(({ value }) => (value ? [listingCells(value)] : []))),
  ];
}

export async function listGames(sql: Sql, limit: number, unsaved: readonly Change[]): Promise<GameListing[]> {
  const query = `${CURRENT_GAMES} ORDER BY finished, startedAt DESC LIMIT ?`;
  const rows = await sql.getAllAsync(query, [...unsavedParams(unsaved), limit]);
  return v.parse(v.array(ListingRow), rows).map(listingOf);
}

export async function countWins(sql: Sql, unsaved: readonly Change[]): Promise<WinCounts> {
  const rows = await sql.getAllAsync<{ winner: unknown; wins: number }>(
    `SELECT winner, count(*) AS wins FROM (${CURRENT_GAMES}) GROUP BY winner`,
    unsavedParams(unsaved),
  );
  const counts: WinCounts = {};
  for (const { winner, wins } of rows) if (v.is(WinnerSchema, winner)) counts[winner] = wins;
  return counts;
}
