// What the rules and the screens do with plain lists.

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

export function countOf<T>(items: readonly T[], wanted: T): number {
  return items.filter((item) => item === wanted).length;
}

export function inRowsOf<T>(length: number, items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, row) =>
    items.slice(row * length, (row + 1) * length),
  );
}

/** `items` less one copy for each entry of `taken`. */
export function without<T>(items: readonly T[], taken: readonly T[]): T[] {
  const rest = [...items];
  for (const item of taken) {
    if (rest.includes(item)) rest.splice(rest.lastIndexOf(item), 1);
  }
  return rest;
}

/** Removes one copy of an item that is there, in place. The last item fills the gap. */
export function takeOut<T>(items: T[], item: T): void {
  items[items.indexOf(item)] = items[items.length - 1]!;
  items.pop();
}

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

export function groupedBy<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): [Item, ...Item[]][] {
  const groups = new Map<unknown, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

/** The first of each. */
export function distinctBy<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item[] {
  return groupedBy(items, keyOf).map(([first]) => first);
}
