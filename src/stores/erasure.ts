const resets: (() => void)[] = [];

/** Lets a store that saves nothing itself forget what it holds on "Delete all data". */
export function onDeleteAll(reset: () => void): void {
  resets.push(reset);
}

export function resetOtherStores(): void {
  for (const reset of resets) reset();
}
