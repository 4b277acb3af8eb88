// Queries on games and players as they will stand once the changes that are waiting have been written.
import type { Change } from '../types';
import type { Cell, Reader } from './database';
import { listingCells, playerRows } from './gameRows';

export interface Tables {
  games: string;
  players: string;
}

export const GAME_COLUMNS = 'id, deckName, playerCount, phase, round, winner, winnerRole, startedAt';
const PLAYER_COLUMNS =
  'gameId, seat, name, photoUri, roleId, personId, startedAt, team, dealtRoleId, won, diedFirst';

function stored(table: keyof Tables, gameId: string): string {
  return `(SELECT * FROM ${table} WHERE NOT ?1 AND ${gameId} NOT IN (SELECT value FROM json_each(?2)))`;
}

function waiting(table: keyof Tables, columns: string): string {
  return `(SELECT ${columns.replace(/\w+/g, "value ->> '$&' AS $&")} FROM json_each(?3, '$.${table}'))`;
}

const STORED: Tables = { games: stored('games', 'id'), players: stored('players', 'gameId') };
const WAITING: Tables = {
  games: waiting('games', GAME_COLUMNS),
  players: waiting('players', PLAYER_COLUMNS),
};

/**
 * Runs `select` on the stored games and on the waiting ones, and gives the rows of both, so a total comes in two
 * parts: grouping them together would cost the indexes. `params` start at `?4`, and `order` applies to all the rows.
 */
export type CurrentQuery = <T>(
  select: (tables: Tables) => string,
  params?: Cell[],
  order?: string,
) => Promise<T[]>;

export function currentTables(sql: Reader, unsaved: readonly Change[]): CurrentQuery {
  const changed = unsaved.filter((change) => change.place === 'games');
  const games = changed.flatMap(({ value }) => value ?? []);
  const waitingParams = [
    Number(unsaved.some((change) => change.place === 'everything')),
    JSON.stringify(changed.map(({ key }) => key)),
    JSON.stringify({ games: games.map(listingCells), players: games.flatMap(playerRows) }),
  ];
  return (select, params = [], order = '') =>
    sql.getAllAsync(`${select(STORED)} UNION ALL ${select(WAITING)} ${order}`, [...waitingParams, ...params]);
}
