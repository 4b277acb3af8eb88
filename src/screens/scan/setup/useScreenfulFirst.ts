import { useDeferredValue } from 'react';

const SCREENFUL = 16;

/** The items that can be seen at once, and then all of them, so that a table of 68 opens as fast as a small one. */
export function useScreenfulFirst<T>(items: readonly T[]): T[] {
  return items.slice(0, useDeferredValue(Infinity, SCREENFUL));
}
