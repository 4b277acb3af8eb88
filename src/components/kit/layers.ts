// Which of the overlay's layers are open. A store, since a changed context would have React search every screen.
import { createContext, use } from 'react';
import { create } from 'zustand';

/** In the order they opened. Any other layer is preloaded. */
export const useOpenLayers = create<readonly string[]>(() => []);

/** The screens' own layer has none. */
export const LayerId = createContext<string | undefined>(undefined);

/** Gives the function that closes it. */
export function openLayer(id: string): () => void {
  useOpenLayers.setState((ids) => [...ids, id], true);
  return () => useOpenLayers.setState((ids) => ids.filter((other) => other !== id), true);
}

export function useIsLayerCovered(id: string | undefined): boolean {
  return useOpenLayers((ids) => ids.at(-1) !== id);
}

/** True under a sheet, and in one that is preloaded. */
export function useIsCovered(): boolean {
  return useIsLayerCovered(use(LayerId));
}
