// The bots' games of the latest decks, played in the gaps between taps.
import { createStore, type StoreApi } from 'zustand';
import type { RoleIndex } from '../data/catalog';
import { startSimulation, type SimulatedDeck, type SimulatedGame } from '../engine/bots';
import { memoized } from '../engine/memo';

export interface SimulatedGames {
  games: readonly SimulatedGame[];
  /** Plays on until there are `count` games, or until the function that it gives back is called. */
  playUpTo: (count: number) => () => void;
}

export type SimulationStore = StoreApi<SimulatedGames>;

export const GAMES_A_DECK = 1000;
/** By this many, a share is within about five points of where it will settle. */
export const GAMES_TO_JUDGE = 400;
/** The longest that a tap can be kept waiting. */
const SLICE_MS = 5;
/** Each report redraws a screen, so one is made only after this many games or this long. */
const GAMES_A_REPORT = 100;
const REPORT_MS = 500;
const DECKS_KEPT = 16;

function newStore(deck: SimulatedDeck): SimulationStore {
  const { games, step } = startSimulation(deck);
  return createStore<SimulatedGames>((set, get) => ({
    games: [],
    playUpTo(count) {
      let reportedAt = performance.now();
      let timer = setTimeout(playSlice);

      function playSlice(): void {
        const reported = get().games.length;
        if (reported >= count) return;
        // Set first, so that a timer's least delay passes during the work.
        timer = setTimeout(playSlice);
        const due = Math.min(count, (Math.floor(reported / GAMES_A_REPORT) + 1) * GAMES_A_REPORT);
        const startedAt = performance.now();
        while (games.length < due && performance.now() - startedAt < SLICE_MS) step();
        if (games.length < due && startedAt - reportedAt < REPORT_MS) return;
        reportedAt = startedAt;
        set({ games: [...games] });
      }

      return () => clearTimeout(timer);
    },
  }));
}

export const NO_SIMULATION = createStore<SimulatedGames>(() => ({ games: [], playUpTo: () => () => {} }));

/** An edit to a custom role makes a new index, which leaves the old games behind. */
const caches = new WeakMap<RoleIndex, Map<string, SimulationStore>>();

/** The same store for the same cards and house rules. */
export function simulationOf(deck: SimulatedDeck): SimulationStore {
  const cache = memoized(caches, deck.index, () => new Map<string, SimulationStore>());
  const key = JSON.stringify([[...deck.roleIds].sort(), Object.entries(deck.rules).sort()]);
  const store = cache.get(key) ?? newStore(deck);
  cache.delete(key);
  cache.set(key, store);
  for (const oldest of [...cache.keys()].slice(0, -DECKS_KEPT)) cache.delete(oldest);
  return store;
}
