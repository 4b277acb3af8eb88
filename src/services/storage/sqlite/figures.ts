// What the games say of people. All of it is counted over the players' rows, and no game is replayed.
import * as v from 'valibot';
import { sumOf } from '../../../engine/lists';
import type { PersonTally } from '../../../engine/people';
import { timestamp } from '../schemas/common';
import { WinnerSchema } from '../schemas/game';
import type { Change, Circle, Figures } from '../types';
import { currentTables, type CurrentQuery, type Tables } from './currentTables';
import type { Cell, Database, Reader } from './database';

const TALLY = 'count(*) AS games, total(won) AS wins, total(diedFirst) AS firstDeaths';

/** `?4` holds the ids of some people, and how many people they are. */
const IS_MEMBER = "personId IN (SELECT value FROM json_each(?4, '$.ids'))";

function circleParam(circle: Circle): Cell {
  return circle && JSON.stringify({ ids: circle.flatMap(({ ids }) => ids), size: circle.length });
}

/** A game is theirs when they were most of its table, or most of them were there. */
function isTheirGame(id: string, circle: Circle, { games, players }: Tables): string {
  if (!circle) return '?4 IS NULL';
  return `${id} IN (
    SELECT gameId FROM ${players} WHERE ${IS_MEMBER} GROUP BY gameId
    HAVING 2 * count(*) > ?4 ->> 'size' OR 2 * count(*) > (SELECT playerCount FROM ${games} WHERE id = gameId))`;
}

const ResultRow = v.object({ winner: WinnerSchema, startedAt: timestamp });

export function sqliteFigures(database: Database<Reader>, unsaved: readonly Change[]): Figures {
  const query: CurrentQuery = (...parts) => database((sql) => currentTables(sql, unsaved)(...parts));

  return {
    faces: () =>
      query(
        ({ players }) => `
          SELECT personId, photoUri AS photoId, max(startedAt) AS latest FROM ${players}
          WHERE personId IS NOT NULL AND photoUri IS NOT NULL GROUP BY personId`,
        [],
        'ORDER BY latest',
      ),

    async lastTable(circle) {
      const [game] = await query<{ id: string }>(
        (tables) => `
          SELECT id, startedAt FROM ${tables.games} AS game WHERE ${isTheirGame('id', circle, tables)}
          AND EXISTS (SELECT 1 FROM ${tables.players} WHERE gameId = game.id AND personId IS NOT NULL)`,
        [circleParam(circle)],
        'ORDER BY startedAt DESC LIMIT 1',
      );
      if (!game) return [];
      const seats = await query<{ personId: string | null }>(
        ({ players }) => `SELECT personId, seat FROM ${players} WHERE gameId = ?4`,
        [game.id],
        'ORDER BY seat',
      );
      return seats.flatMap(({ personId }) => personId ?? []);
    },

    async latestResults(circle, limit) {
      const rows = await query(
        (tables) => `
          SELECT winner, startedAt FROM ${tables.games}
          WHERE winner IS NOT NULL AND ${isTheirGame('id', circle, tables)}`,
        [circleParam(circle), limit],
        'ORDER BY startedAt DESC LIMIT ?5',
      );
      return rows.filter((row) => v.is(ResultRow, row));
    },

    async tallies(circle, since) {
      const params = [circleParam(circle), since];
      const counts = await query<{ games: number }>(
        (tables) => `
          SELECT count(winner) AS games FROM ${tables.games}
          WHERE startedAt >= ?5 AND ${isTheirGame('id', circle, tables)}`,
        params,
      );
      const tallies = await query<PersonTally>(
        (tables) => `
          SELECT personId, ${TALLY} FROM ${tables.players}
          WHERE ${circle && !since ? IS_MEMBER : 'personId IS NOT NULL'} AND startedAt >= ?5 AND won IS NOT NULL
          AND ${isTheirGame('gameId', circle, tables)} GROUP BY personId`,
        params,
      );
      return { games: sumOf(counts, ({ games }) => games), tallies };
    },

    rolesOf: (person) =>
      query(
        ({ players }) => `
          SELECT team, dealtRoleId, roleId, ${TALLY} FROM ${players}
          WHERE ${IS_MEMBER} AND won IS NOT NULL GROUP BY team, dealtRoleId, roleId`,
        [circleParam([person])],
      ),

    seatsOf: (person) =>
      query(
        ({ players }) => `SELECT gameId, startedAt, photoUri AS photoId FROM ${players} WHERE ${IS_MEMBER}`,
        [circleParam([person])],
        'ORDER BY startedAt DESC',
      ),
  };
}
