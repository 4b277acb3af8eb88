import { create } from 'zustand';
import { nameKey } from '../engine/names';
import { saveChange } from '../services/storage/saveQueue';
import { SINGLETON_KEY } from '../services/storage/types';

const MOST_NAMES = 200;

interface PastNamesStore {
  /** The latest game's names first, in seat order. */
  names: string[];
  remember: (names: readonly string[]) => void;
  forget: (name: string) => void;
}

export const usePastNames = create<PastNamesStore>((set, get) => {
  function keep(names: string[], isDelete = false): void {
    set({ names });
    saveChange({ place: 'pastNames', key: SINGLETON_KEY, value: names }, { isDelete });
  }

  return {
    names: [],
    remember(names) {
      const fresh = new Set(names.map((name) => nameKey(name)));
      keep([...names, ...get().names.filter((name) => !fresh.has(nameKey(name)))].slice(0, MOST_NAMES));
    },
    forget: (name) =>
      keep(
        get().names.filter((other) => other !== name),
        true,
      ),
  };
});
