import { create } from 'zustand';
import { saveChange } from '../services/storage/saveQueue';

interface TaughtCardsStore {
  /** The role id for each card's code. */
  cards: ReadonlyMap<string, string>;
  teach: (code: string, roleId: string) => void;
  forget: (code: string) => void;
}

export const useTaughtCards = create<TaughtCardsStore>((set, get) => ({
  cards: new Map(),

  teach(code, roleId) {
    set({ cards: new Map(get().cards).set(code, roleId) });
    saveChange({ place: 'taughtCards', key: code, value: roleId });
  },

  forget(code) {
    set({ cards: new Map([...get().cards].filter(([taught]) => taught !== code)) });
    saveChange({ place: 'taughtCards', key: code, value: null });
  },
}));
