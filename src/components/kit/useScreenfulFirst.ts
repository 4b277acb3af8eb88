import { useDeferredValue } from 'react';

/** The items that can be seen at once, and then all of them, so that a long list opens as fast as a short one. */
export function useScreenfulFirst<T>(items: readonly T[], screenful = 16): readonly T[] {
  return useDeferredValue(true, false) ? items : items.slice(0, screenful);
}
