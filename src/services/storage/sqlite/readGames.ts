import * as v from 'valibot';
import { EMPTY_DRAFT, type GameEvent, type GameRecord } from '../../../engine/game/record';
import { json, whole, type Schema } from '../schemas/common';
import { DraftSchema, GameSetupSchema, PhaseSchema } from '../schemas/game';
import type { Sql } from './database';

const GameRow = v.object({
  setup: json(GameSetupSchema),
  eventCount: whole,
  // Taps that were never confirmed are not worth a whole game.
  draft: v.fallback(json(DraftSchema), EMPTY_DRAFT),
});

const EventLog: Schema<GameEvent[]> = json(
  v.array(
    v.object({
      seq: v.number(),
      actionId: v.number(),
      round: v.number(),
      phase: PhaseSchema,
      type: v.picklist(['wake', 'target', 'protect', 'inspect', 'eliminate', 'revive', 'ability', 'note']),
      actor: v.nullable(v.number()),
      target: v.nullable(v.number()),
      // The engine checks what a fact says as it replays the game.
      fact: v.custom<GameEvent['fact']>((fact) => typeof fact === 'object' && fact !== null),
      createdAt: v.string(),
    }),
  ),
);

export async function readGame(sql: Sql, id: string): Promise<GameRecord> {
  const [row] = await sql.getAllAsync('SELECT setup, eventCount, draft FROM games WHERE id = ?', [id]);
  const { setup, eventCount, draft } = v.parse(GameRow, row);
  // As one JSON text: fetching thousands of rows one by one takes several times as long.
  const [log] = await sql.getAllAsync<{ events: string }>(
    `SELECT json_group_array(json_object(
       'seq', seq, 'actionId', actionId, 'round', round, 'phase', phase, 'type', type,
       'actor', actor, 'target', target, 'fact', json(fact), 'createdAt', createdAt
     )) AS events FROM (SELECT * FROM events WHERE gameId = ? ORDER BY seq)`,
    [id],
  );
  const events = v.parse(EventLog, log?.events);
  if (events.length !== eventCount)
    throw new Error(`Game ${id} has ${events.length} of ${eventCount} events`);
  return { setup, events, draft };
}

export async function runningGameId(sql: Sql): Promise<string | null> {
  const [last] = await sql.getAllAsync<{ id: string; phase: string }>(
    'SELECT id, phase FROM games ORDER BY playedAt DESC, rowid DESC LIMIT 1',
    [],
  );
  return last && last.phase !== 'over' ? last.id : null;
}

export async function playersPhotos(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ photoUri: string }>(
    'SELECT DISTINCT photoUri FROM players WHERE photoUri IS NOT NULL',
    [],
  );
  return rows.map((row) => row.photoUri);
}
