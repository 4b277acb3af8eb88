import type { Winner } from '../../../engine';
import { sumOf } from '../../../engine/lists';

type ByWinner = Partial<Record<Winner, number>>;

/** Whole numbers that add up to 100. The village's chief rival takes up the rounding. */
export function wholePercents(shares: ByWinner): ByWinner {
  const rounded = Object.entries(shares).map(([winner, share]) => [winner, Math.round(100 * share)] as const);
  const spare = 100 - sumOf(rounded, ([, percent]) => percent);
  const [rival] = rounded
    .filter(([winner, percent]) => winner !== 'village' && percent > 0)
    .sort((a, b) => b[1] - a[1]);
  return Object.fromEntries(
    rounded.map(([winner, percent]) => [winner, winner === rival?.[0] ? percent + spare : percent]),
  );
}
