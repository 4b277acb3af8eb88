import type { Sql } from '../database';

const TABLES = `
  CREATE TABLE decks (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    playerCount INTEGER NOT NULL,
    targetBalance INTEGER NOT NULL,
    length TEXT NOT NULL,
    difficulty TEXT NOT NULL,
    showRoleInfo INTEGER NOT NULL,
    requiredRoleIds TEXT NOT NULL,
    roleIds TEXT NOT NULL,
    balance INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE games (
    id TEXT NOT NULL PRIMARY KEY,
    deckId TEXT,
    deckName TEXT,
    mode TEXT NOT NULL,
    playerCount INTEGER NOT NULL,
    phase TEXT NOT NULL,
    round INTEGER NOT NULL,
    stepIndex INTEGER NOT NULL,
    winner TEXT,
    headline TEXT,
    startedAt TEXT NOT NULL,
    playedAt TEXT NOT NULL,
    endedAt TEXT,
    eventCount INTEGER NOT NULL,
    draft TEXT NOT NULL,
    setup TEXT NOT NULL
  );
  CREATE INDEX gamesInListOrder ON games (phase = 'over', startedAt DESC);
  CREATE INDEX gamesByLastPlay ON games (playedAt);
  CREATE INDEX gamesByWinner ON games (winner, id);

  CREATE TABLE players (
    id TEXT AS (gameId || '/' || seat),
    gameId TEXT NOT NULL,
    seat INTEGER NOT NULL,
    name TEXT NOT NULL,
    photoUri TEXT,
    roleId TEXT,
    cardCode TEXT,
    alive INTEGER NOT NULL,
    statuses TEXT NOT NULL,
    PRIMARY KEY (gameId, seat)
  ) WITHOUT ROWID;
  CREATE INDEX playersByPhoto ON players (photoUri) WHERE photoUri IS NOT NULL;

  CREATE TABLE events (
    id TEXT AS (gameId || '#' || seq),
    gameId TEXT NOT NULL,
    seq INTEGER NOT NULL,
    actionId INTEGER NOT NULL,
    round INTEGER NOT NULL,
    phase TEXT NOT NULL,
    type TEXT NOT NULL,
    actor INTEGER,
    target INTEGER,
    actorPlayerId TEXT AS (gameId || '/' || actor),
    targetPlayerId TEXT AS (gameId || '/' || target),
    fact TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (gameId, seq)
  ) WITHOUT ROWID;

  CREATE TABLE shelves (
    shelf TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (shelf, key)
  );`;

export function toFormat1(sql: Sql): Promise<void> {
  return sql.execAsync(TABLES);
}
