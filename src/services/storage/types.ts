import type { Deck, Role } from '../../data/types';
import type { GameRecord, GameSummary, Phase, Winner } from '../../engine/game/record';
import type { Phrase } from '../../engine/messages/phrase';
import type { Seating } from '../../engine/seating/types';

export interface BoxEntry {
  suggest: boolean;
  /** How many cards of the role the moderator has; null for no limit. */
  owned: number | null;
}

/** How a game's board is being looked at. */
export interface Viewpoint {
  hidden: boolean;
  /** The seat at the foot of the ring, where the moderator stands. */
  standingAt: number;
  clockwise: boolean;
}

/** Small records that are always read whole, by kind. Each is kept under a key. */
export interface KeyValueRecords {
  box: BoxEntry;
  customRoles: { role: Role; retired: boolean };
  /** A role id, under the card's code. */
  taughtCards: string;
  pastNames: string[];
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

/** Everything that is read at the start. It does not grow with the number of games. */
export interface Library {
  /** Last changed first. */
  decks: Deck[];
  records: RecordsByKind;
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
  startedAt: string;
}

export type WinCounts = Partial<Record<Winner, number>>;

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
  /** Rejects with a `NewerFormatError` when a later version of the app wrote the data. */
  open(): Promise<Library>;
  /** Applies all the changes in order, or none. */
  write(changes: readonly Change[]): Promise<void>;
  /** Rejects when the game is missing or damaged. */
  readGame(id: string): Promise<GameRecord>;
  /** Unfinished games, then finished ones, each newest first; as if `unsaved` had been written. */
  listGames(limit: number, unsaved: readonly Change[]): Promise<GameListing[]>;
  countWins(unsaved: readonly Change[]): Promise<WinCounts>;
  /** The photos that a saved game or the saved set-up shows. */
  photosInUse(): Promise<string[]>;
}

export interface SettingsStorage {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}

export interface PhotoStore {
  save(id: string, jpegBase64: string): Promise<void>;
  /** Null when the photo is gone. The address holds only until the app is closed. */
  uriOf(id: string): Promise<string | null>;
  keepOnly(ids: readonly string[]): Promise<void>;
}

export interface StorageServices {
  repository: Repository;
  settingsStorage: SettingsStorage;
  photos: PhotoStore;
}
