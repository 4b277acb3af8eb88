import { create } from 'zustand';
import type { Deck } from '../data/types';
import { copyName } from '../engine/deck';
import { newId } from '../services/entropy';
import { saveChange } from '../services/storage/saveQueue';
import { words } from '../services/words';

export type DeckFields = Omit<Deck, 'id' | 'createdAt' | 'updatedAt'>;

interface DecksStore {
  /** Last changed first. */
  decks: Deck[];
  /** How many older ones are still being read, in the moment after a start. */
  unread: number;
  /** Tries again for the older ones, after a read that failed. */
  readAgain: (() => Promise<void>) | null;
  /** Without an id, saves a new deck. */
  save: (fields: DeckFields, id?: string) => Deck;
  /** For a change that follows from another, and leaves the list's order as it is. */
  amend: (changed: readonly Deck[]) => void;
  duplicate: (deck: Deck) => void;
  remove: (id: string) => void;
}

export const useDecks = create<DecksStore>((set, get) => ({
  decks: [],
  unread: 0,
  readAgain: null,

  save(fields, id = newId()) {
    const { decks } = get();
    const updatedAt = new Date().toISOString();
    const old = decks.find((deck) => deck.id === id);
    const deck = { ...fields, id, createdAt: old?.createdAt ?? updatedAt, updatedAt };
    set({ decks: [deck, ...decks.filter((other) => other !== old)] });
    saveChange({ place: 'decks', key: id, value: deck });
    return deck;
  },

  amend(changed) {
    const byId = new Map(changed.map((deck) => [deck.id, deck]));
    set({ decks: get().decks.map((deck) => byId.get(deck.id) ?? deck) });
    for (const deck of changed) saveChange({ place: 'decks', key: deck.id, value: deck });
  },

  duplicate(deck) {
    onceDecksAreRead(() => {
      const takenNames = get().decks.map(({ name }) => name);
      get().save({ ...deck, name: copyName(deck.name, takenNames, words) });
    });
  },

  remove(id) {
    set({ decks: get().decks.filter((deck) => deck.id !== id) });
    saveChange({ place: 'decks', key: id, value: null });
  },
}));

const waits = new Set<() => void>();

/** Whatever was waiting for older decks is left undone. */
export function stopWaitingForDecks(): void {
  for (const stop of waits) stop();
  waits.clear();
}

/** For what must see every deck. It acts at once, unless older ones are still being read. */
export function onceDecksAreRead(act: () => void): void {
  void useDecks.getState().readAgain?.();
  if (useDecks.getState().unread === 0) return act();
  const stop = useDecks.subscribe(({ unread }) => {
    if (unread > 0) return;
    stop();
    waits.delete(stop);
    act();
  });
  waits.add(stop);
}
