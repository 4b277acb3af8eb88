import type { Deck, Role } from '../../data/types';
import type { GameRecord, GameSummary, Phase, Winner } from '../../engine';
import type { BoxLimit } from '../../engine/deck';
import type { Phrase } from '../../engine/messages';
import type { Group, Person, PersonRecord, PersonTally, RoleTally } from '../../engine/people';
import type { Seating } from '../../engine/seating';
import type { BackupFiles } from '../backup/types';
import type { Database, Sql } from './sqlite/database';

/** How a game's board is being looked at. */
export interface Viewpoint {
  hidden: boolean;
  /** The seat at the foot of the ring, where the moderator stands. */
  standingAt: number;
  clockwise: boolean;
}

/** Small records that are always read whole, by kind. Each is kept under a key. */
export interface KeyValueRecords {
  box: BoxLimit;
  customRoles: { role: Role; retired: boolean };
  /** A role id, under the card's code. */
  taughtCards: string;
  people: PersonRecord;
  groups: Group;
  seating: Seating;
  /** Under the id of an unfinished game. */
  viewpoints: Viewpoint;
  /** The damaged rows that the moderator has been told of. */
  reported: true;
}

export type RecordKind = keyof KeyValueRecords;

export type RecordsByKind = { [Kind in RecordKind]: Map<string, KeyValueRecords[Kind]> };

/** The key of a record that is the only one of its kind. */
export const SINGLETON_KEY = 'only';

export interface Damage {
  place: RecordKind | 'decks';
  key: string;
}

export interface StoredRecords<Kind extends RecordKind> {
  records: Pick<RecordsByKind, Kind>;
  damage: Damage[];
}

/** Everything that is read at the start. It does not grow with the number of games or people. */
export interface Library {
  /** Last changed first. */
  decks: Deck[];
  records: Omit<RecordsByKind, 'people'>;
  /** The game that was played last, unless it is over. */
  runningGameId: string | null;
  damage: Damage[];
}

export interface SavedGame {
  record: GameRecord;
  summary: GameSummary;
  playedAt: string;
}

export interface GameListing {
  id: string;
  deckName: string | null;
  playerCount: number;
  phase: Phase;
  round: number;
  winner: Winner | null;
  /** "The village wins"; null while the game runs. */
  headline: Phrase | null;
  /** Under the names that they played by. */
  winners: { name: string; personId: string | null }[];
  startedAt: string;
}

export type WinCounts = Partial<Record<Winner, number>>;

/** Some people and their games, or null for everyone and every game. */
export type Circle = readonly Person[] | null;

/** What the kept games say of people. Only a game that was played to its end has a result. */
export interface Figures {
  /** The latest photo under each id, oldest first. */
  faces(): Promise<{ personId: string; photoId: string }[]>;
  /** The ids of those who played the circle's last game, clockwise. */
  lastTable(circle: Circle): Promise<string[]>;
  /** Newest first. */
  latestResults(circle: Circle, limit: number): Promise<{ winner: Winner; startedAt: string }[]>;
  /** The members' of all time, or with the ISO time `since`, those of all who played from then on: guests too. */
  tallies(circle: Circle, since: string): Promise<{ games: number; tallies: PersonTally[] }>;
  rolesOf(person: Person): Promise<RoleTally[]>;
  /** Newest first, in unfinished games too. */
  seatsOf(person: Person): Promise<{ gameId: string; startedAt: string; photoId: string | null }[]>;
}

export type RecordChange = {
  [Kind in RecordKind]: { place: Kind; key: string; value: KeyValueRecords[Kind] | null };
}[RecordKind];

/** What a record should now be; a null value deletes it. */
export type Change =
  | RecordChange
  | { place: 'decks'; key: string; value: Deck | null }
  | { place: 'games'; key: string; value: SavedGame | null }
  | { place: 'everything'; key: typeof SINGLETON_KEY; value: null };

export class NewerFormatError extends Error {}

export interface Repository {
  /** Reads only the latest decks. Rejects with a `NewerFormatError` when a later version of the app wrote the data. */
  open(): Promise<Library & { unreadDeckRows: number[] }>;
  /** Applies all the changes in order, or none. */
  write(changes: readonly Change[]): Promise<void>;
  /** Rejects when the game is missing or damaged. */
  readGame(id: string): Promise<GameRecord>;
  /** Unfinished games, then finished ones, each newest first; as if `unsaved` had been written. */
  listGames(limit: number, unsaved: readonly Change[]): Promise<GameListing[]>;
  countWins(unsaved: readonly Change[]): Promise<WinCounts>;
  readDecks(rows: readonly number[]): Promise<Pick<Library, 'decks' | 'damage'>>;
  readPeople(): Promise<StoredRecords<'people' | 'reported'>>;
  /** As if `unsaved` had been written. */
  figures(unsaved: readonly Change[]): Figures;
  /** The stored games that hold any of these ids of people and photos, if only with a name that was later changed. */
  gamesNaming(ids: readonly string[]): Promise<{ id: string; playedAt: string }[]>;
  /** Rebuilds the file. Moving a row between pages can leave a copy of it, which deleting the row doesn't reach. */
  compact(): Promise<void>;
  /** The photos that a saved game or the saved set-up shows. */
  photosInUse(): Promise<string[]>;
  /** For a backup or a restore, which has the whole database to itself. */
  withTables: Database;
}

export interface SettingsStorage {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}

export interface PhotoStore {
  save(id: string, jpegBase64: string): Promise<void>;
  /** Null when the photo is gone. The address holds only until the app is closed. */
  uriOf(id: string): Promise<string | null>;
  ids(): Promise<string[]>;
  /** In base 64. */
  read(id: string): Promise<string>;
  keepOnly(ids: readonly string[]): Promise<void>;
}

/** Where a backup is unpacked while it is being restored. */
export interface ScratchDatabase {
  /** An empty one. */
  open(): Promise<Sql>;
  exists(): Promise<boolean>;
  discard(): Promise<void>;
}

export interface StorageServices {
  repository: Repository;
  settingsStorage: SettingsStorage;
  photos: PhotoStore;
  backupFiles: BackupFiles;
  scratchDatabase: ScratchDatabase;
}
