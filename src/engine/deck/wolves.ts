import type { Difficulty, GameLength } from '../../data/types';
import type { DeckRequest } from './request';

export interface WolfRange {
  fewest: number;
  most: number;
}

const LENGTH_LEAN: Record<GameLength, number> = { short: 0.6, medium: 0, long: -0.4 };
const DIFFICULTY_LEAN: Record<Difficulty, number> = { easy: -0.1, medium: 0, hard: 0 };
/** From this many players a single wolf makes a poor game: one lucky vote ends it. */
const TABLE_FOR_A_PACK = 9;

/** The fewest and most wolves that the generator deals: about one in five, and never one death from a win. */
export function wolfRange(playerCount: number): WolfRange {
  const usual = Math.round(playerCount / 5);
  return { fewest: Math.max(1, usual - 1), most: Math.min(usual + 1, Math.floor(playerCount / 2) - 1) };
}

/** A figure such as 2.4, inside the range: both whole numbers beside it are preferred. */
export function preferredWolves(
  { playerCount, length, difficulty }: DeckRequest,
  { fewest, most }: WolfRange,
): number {
  // Like the published decks: a little over one in five at a small table, a little under at a large one.
  const usual = Math.max(0.4 + playerCount / 5.81, fewest + 0.3);
  const figure = usual + LENGTH_LEAN[length] + DIFFICULTY_LEAN[difficulty];
  const low = Math.max(fewest, playerCount >= TABLE_FOR_A_PACK ? 2 : 1);
  const high = Math.max(fewest, Math.min(most, Math.floor(playerCount / 3)));
  return Math.min(Math.max(figure, low + 0.1), high - 0.1);
}

/** Favors the whole number nearest the preferred figure, and a pack that leaves the village room for a mistake. */
export function packCost(wolves: number, preferred: number, playerCount: number): number {
  return 12 * Math.abs(wolves - preferred) + 30 * Math.max(0, wolves - 0.3 * playerCount);
}
