import * as v from 'valibot';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { listedHeadline } from '../../../engine';
import { json, optionalText, timestamp, whole } from '../schemas/common';
import { PhaseSchema, WinnerSchema } from '../schemas/game';
import { RoleSchema } from '../schemas/role';
import type { Change, GameListing, WinCounts } from '../types';
import { currentTables, GAME_COLUMNS } from './currentTables';
import type { Reader } from './database';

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

function listingOf({ winnerRole, ...row }: v.InferOutput<typeof ListingRow>): Omit<GameListing, 'winners'> {
  const role = typeof winnerRole === 'string' ? BUNDLED_ROLES.get(winnerRole) : (winnerRole ?? undefined);
  return { ...row, headline: row.phase === 'over' ? listedHeadline(row.winner, role) : null };
}

export async function listGames(
  sql: Reader,
  limit: number,
  unsaved: readonly Change[],
): Promise<GameListing[]> {
  const query = currentTables(sql, unsaved);
  const rows = await query(
    ({ games }) => `SELECT ${GAME_COLUMNS}, phase = 'over' AS finished FROM ${games}`,
    [limit],
    'ORDER BY finished, startedAt DESC LIMIT ?4',
  );
  const listed = new Map<string, GameListing>(
    v.parse(v.array(ListingRow), rows).map((row) => [row.id, { ...listingOf(row), winners: [] }]),
  );
  const winners = await query<{ gameId: string; name: string; personId: string | null }>(
    ({ players }) => `
      SELECT gameId, name, personId FROM ${players}
      WHERE won AND gameId IN (SELECT value FROM json_each(?4))`,
    [JSON.stringify([...listed.keys()])],
  );
  for (const { gameId, name, personId } of winners) listed.get(gameId)?.winners.push({ name, personId });
  return [...listed.values()];
}

export async function countWins(sql: Reader, unsaved: readonly Change[]): Promise<WinCounts> {
  const query = currentTables(sql, unsaved);
  const rows = await query<{ winner: unknown; wins: number }>(
    ({ games }) => `SELECT winner, count(*) AS wins FROM ${games} GROUP BY winner`,
  );
  const counts: WinCounts = {};
  for (const { winner, wins } of rows)
    if (v.is(WinnerSchema, winner)) counts[winner] = (counts[winner] ?? 0) + wins;
  return counts;
}
