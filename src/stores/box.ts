import { create } from 'zustand';
import type { BoxLimit } from '../engine/deck';
import { saveChange } from '../services/storage/saveQueue';

export const UNLIMITED: BoxLimit = { suggest: true, owned: null };

interface BoxStore {
  /** By role id. A role that is not here is `UNLIMITED`. */
  box: Record<string, BoxLimit>;
  update: (roleId: string, patch: Partial<BoxLimit>) => void;
  reset: () => void;
}

export const useBox = create<BoxStore>((set, get) => ({
  box: {},

  update(roleId, patch) {
    const { [roleId]: old = UNLIMITED, ...others } = get().box;
    const entry = { ...old, ...patch };
    const limited = !entry.suggest || entry.owned !== null;
    set({ box: limited ? { ...others, [roleId]: entry } : others });
    saveChange({ place: 'box', key: roleId, value: limited ? entry : null }, { isDelete: false });
  },

  reset() {
    for (const roleId of Object.keys(get().box))
      saveChange({ place: 'box', key: roleId, value: null }, { isDelete: false });
    set({ box: {} });
  },
}));
