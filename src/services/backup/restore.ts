// A backup is loaded into a scratch database and migrated there. The app's own readers and writers carry it over.
import * as v from 'valibot';
import { resumeGame, summarize, viewFor, type Game, type GameRecord } from '../../engine';
import { services } from '..';
import { timestamp } from '../storage/schemas/common';
import type { Sql } from '../storage/sqlite/database';
import { writeDeck } from '../storage/sqlite/decks';
import { RECORD_KINDS, writeRecord } from '../storage/sqlite/keyValueRecords';
import { migrate, MIGRATIONS } from '../storage/sqlite/migrations';
import { unlessDamaged } from '../storage/sqlite/migrations/convert';
import { fetchGames, runningGameId } from '../storage/sqlite/readGames';
import { writeWholeGames } from '../storage/sqlite/writeGames';
import type { RecordChange, SavedGame } from '../storage/types';
import { additions, type GamesOutcome } from './additions';
import { facesOf, withFacesAdopted, type Faces } from './faces';
import { contentsOf, readHoldings, type Contents, type Holdings } from './holdings';
import type { Backup } from './manifest';
import { loadPages } from './tablePages';
import type { Progress } from './types';

export interface Restored {
  added: Contents;
  /** How many of the backup's records could not be read. */
  leftOut: number;
  /** What the phone holds now. */
  holdings: Holdings;
}

interface Side extends Holdings {
  sql: Sql;
}

function between(from: number, to: number, progress: Progress): Progress {
  return (share) => progress(from + share * (to - from));
}

async function unpack({ format, pages }: Backup, progress: Progress): Promise<Side> {
  const sql = await services().scratchDatabase.open();
  await sql.execAsync('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF');
  await migrate(sql, MIGRATIONS.slice(0, format));
  await sql.withTransactionAsync(() => loadPages(sql, pages, progress));
  await migrate(sql, MIGRATIONS);
  return { sql, ...(await readHoldings(sql)) };
}

/** Null for a game that would not open. */
function soundGame(id: string, parse: (id: string) => GameRecord): Game | null {
  return unlessDamaged(() => {
    const game = resumeGame(parse(id));
    viewFor(game, 'moderator');
    return game.setup.id === id ? game : null;
  });
}

/** The games that both hold, but for those that are damaged on the phone. In doubt, the phone's stays. */
async function gamesToKeep(phone: Side, backup: Side, onEach: () => void): Promise<Set<string>> {
  const onPhone = new Set(phone.games.map(({ id }) => id));
  const kept = new Set<string>();
  for (const { id } of backup.games) {
    if (!onPhone.has(id)) continue;
    const parse = await fetchGames(phone.sql, [id]).catch(() => null);
    if (parse && !soundGame(id, parse)) continue;
    kept.add(id);
    onEach();
  }
  return kept;
}

async function peopleSeated(sql: Sql, exceptGameIds: string[] = []): Promise<Set<string>> {
  const rows = await sql.getAllAsync<{ personId: string }>(
    `SELECT DISTINCT personId FROM players
    WHERE personId IS NOT NULL AND gameId IN (SELECT id FROM games EXCEPT SELECT value FROM json_each(?))`,
    [JSON.stringify(exceptGameIds)],
  );
  return new Set(rows.map(({ personId }) => personId));
}

/** Each statement is several trips to another thread. */
const GAMES_A_BATCH = 20;

async function addGames(phone: Side, backup: Side, faces: Faces, onEach: () => void): Promise<GamesOutcome> {
  const before = await peopleSeated(phone.sql);
  const addedIds = new Set<string>();
  const damagedIds: string[] = [];
  for (let from = 0; from < backup.games.length; from += GAMES_A_BATCH) {
    const batch = backup.games.slice(from, from + GAMES_A_BATCH);
    const parse = await fetchGames(
      backup.sql,
      batch.map(({ id }) => id),
    );
    const sound: SavedGame[] = [];
    for (const { id, playedAt } of batch) {
      const game = soundGame(id, parse);
      if (game) {
        const record = withFacesAdopted(game, faces);
        const summary = summarize(resumeGame(record));
        sound.push({
          record,
          summary,
          playedAt: v.is(timestamp, playedAt) ? playedAt : game.setup.startedAt,
        });
        addedIds.add(id);
      } else damagedIds.push(id);
      onEach();
    }
    await writeWholeGames(phone.sql, sound);
  }
  const inBackup = await peopleSeated(backup.sql, damagedIds);
  return { addedIds, seated: { before, inBackup, now: await peopleSeated(phone.sql) } };
}

/** The app opens on the game that was played last, which must still be the phone's running one. */
async function keepRunningGameLast({ sql, runningGameId: id }: Side): Promise<void> {
  if (id === null || id === (await runningGameId(sql))) return;
  const justAfterAll = "SELECT strftime('%Y-%m-%dT%H:%M:%fZ', max(playedAt), '+1 second') FROM games";
  await sql.runAsync(`UPDATE games SET playedAt = ifnull((${justAfterAll}), playedAt) WHERE id = ?`, [id]);
}

async function addRecords(
  sql: Sql,
  { decks, records }: Pick<Holdings, 'decks' | 'records'>,
  faces: Faces,
): Promise<void> {
  for (const deck of [...decks].reverse()) await writeDeck(sql, deck.id, deck);
  const seating = [...records.seating].map(
    ([key, setUp]) => [key, { ...setUp, seats: setUp.seats.map(faces.adopt) }] as const,
  );
  for (const place of RECORD_KINDS)
    for (const [key, value] of { ...records, seating }[place])
      await writeRecord(sql, { place, key, value } as RecordChange);
}

/** How many more of each thing `one` has. */
function surplus(one: Contents, other: Contents): Contents {
  const things = Object.keys(other) as (keyof Contents)[];
  return Object.fromEntries(
    things.map((thing) => [thing, Math.max(0, (one[thing] ?? 0) - (other[thing] ?? 0))]),
  );
}

/** Adds all that is sound in the backup, or nothing. The caller clears away the scratch database and unused photos. */
export async function addBackup(sql: Sql, file: Backup, progress: Progress): Promise<Restored> {
  const gamesEnd = file.faces.size > 0 ? 0.85 : 1;
  const backup = await unpack(file, between(0, 0.2, progress));
  const phone = { sql, ...(await readHoldings(sql)) };
  const faces = facesOf(file, new Set(await services().photos.ids()));
  let gamesDone = 0;
  const onEachGame = (): void => between(0.2, gamesEnd, progress)(++gamesDone / backup.games.length);
  // Before the transaction, which SQLite may end by itself when a read fails.
  const kept = await gamesToKeep(phone, backup, onEachGame);
  const toAdd = { ...backup, savedAt: file.savedAt, games: backup.games.filter(({ id }) => !kept.has(id)) };

  let restored!: Restored;
  await sql.withTransactionAsync(async () => {
    const games = await addGames(phone, toAdd, faces, onEachGame);
    await keepRunningGameLast(phone);
    await addRecords(sql, additions(phone, toAdd, games), faces);
    const savedFaces = await faces.save(between(gamesEnd, 1, progress));
    const holdings = await readHoldings(sql);
    const unread = surplus(file.contents, { ...contentsOf(backup), games: kept.size + games.addedIds.size });
    restored = {
      added: {
        ...surplus(contentsOf(holdings), contentsOf(phone)),
        games: games.addedIds.size,
        faces: savedFaces,
      },
      leftOut: Object.values(unread).reduce((sum, count) => sum + count, file.damaged),
      holdings,
    };
  });
  return restored;
}
