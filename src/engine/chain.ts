/** A list that grows without being copied: a longer one shares the shorter. Null is empty. */
export type Chain<Item> = { readonly earlier: Chain<Item>; readonly last: Item } | null;

export function chainWith<Item>(earlier: Chain<Item>, last: Item): Chain<Item> {
  return { earlier, last };
}

export function chainOf<Item>(items: readonly Item[]): Chain<Item> {
  return items.reduce<Chain<Item>>(chainWith, null);
}

export function itemsOf<Item>(chain: Chain<Item>): Item[] {
  const items: Item[] = [];
  for (let link = chain; link; link = link.earlier) items.push(link.last);
  return items.reverse();
}
