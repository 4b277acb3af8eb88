import oddsFit from './oddsFit.json';
import smallestTables from './smallestTables.json';
import starterDecks from './starterDecks.json';

/** The rulebook's decks for a first game, smallest first, each as its role ids. */
export const STARTER_DECKS: readonly (readonly string[])[] = starterDecks.map((counts) =>
  Object.entries(counts).flatMap(([roleId, count]) => Array<string>(count).fill(roleId)),
);

/** The fewest players with whom a role is still fun. A role that is left out suits any table. */
export const SMALLEST_TABLES: ReadonlyMap<string, number> = new Map(Object.entries(smallestTables));

/** The cards that players hope to be dealt. The generator draws them more often. */
export const FAVORITE_IDS: readonly string[] = [
  'bodyguard',
  'cupid',
  'hunter',
  'minion',
  'sorceress',
  'tanner',
  'witch',
];

/** Written by `npm run odds:fit`, and read by `engine/deck/fairness.ts`. */
export const ODDS_FIT: ReadonlyMap<string, readonly number[]> = new Map(Object.entries(oddsFit));
