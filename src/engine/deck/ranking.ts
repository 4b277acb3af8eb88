/** Faults in order of weight: the first that differs decides, and less is better. */
export type Rank = readonly (number | boolean)[];

function compareRanks(a: Rank, b: Rank): number {
  const at = a.findIndex((fault, place) => fault !== b[place]);
  return at < 0 ? 0 : Number(a[at]) - Number(b[at]);
}

/** Best first; items that tie keep their order. */
export function rankedBy<T>(items: readonly T[], rankOf: (item: T) => Rank): T[] {
  return items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => compareRanks(a.rank, b.rank))
    .map(({ item }) => item);
}
