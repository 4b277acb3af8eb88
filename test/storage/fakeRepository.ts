import type { Deck } from '../../src/data/types';
import { photoIdsOf } from '../../src/engine/seating/seats';
import { addWins, compareListings, listingOf } from '../../src/services/storage/listing';
import { emptyShelves } from '../../src/services/storage/shelves';
import {
  ONLY,
  type Change,
  type Library,
  type Repository,
  type SavedGame,
} from '../../src/services/storage/types';

/** Holds the same records as the database, in memory. `beforeWrite` can throw, to make a write fail. */
export function fakeRepository(beforeWrite: () => void = () => {}): Repository {
  /** Oldest write first, as text, so that nothing read back shares an object with what was written. */
  const rows = new Map<string, string>();

  const stored = (): Change[] => [...rows.values()].map((row) => JSON.parse(row));
  const games = (): SavedGame[] => stored().flatMap((row) => (row.place === 'games' && row.value) || []);
  const decks = (): Deck[] => stored().flatMap((row) => (row.place === 'decks' && row.value) || []);
  const listings = () => games().map(listingOf);

  function shelves(): Library['shelves'] {
    const filled = emptyShelves();
    const byName: Record<string, Map<string, unknown>> = filled;
    for (const { place, key, value } of stored()) byName[place]?.set(key, value);
    return filled;
  }

  return {
    async open() {
      const last = games()
        .sort((a, b) => a.playedAt.localeCompare(b.playedAt))
        .pop();
      return {
        decks: decks()
          .sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))
          .reverse(),
        shelves: shelves(),
        runningGameId: last && last.summary.phase !== 'over' ? last.record.setup.id : null,
        damage: [],
      };
    },

    async write(changes) {
      beforeWrite();
      for (const change of changes) {
        const key = `${change.place}/${change.key}`;
        if (change.place === 'everything') rows.clear();
        rows.delete(key);
        if (change.value !== null) rows.set(key, JSON.stringify(change));
      }
    },

    async readGame(id) {
      const game = games().find(({ record }) => record.setup.id === id);
      if (!game) throw new Error(`No game ${id}`);
      return game.record;
    },

    listGames: async (limit) => listings().sort(compareListings).slice(0, limit),

    countWins: async (exceptIds) =>
      addWins(
        {},
        listings().filter(({ id }) => !exceptIds.includes(id)),
      ),

    async photosInUse() {
      const seated = shelves().seating.get(ONLY)?.seats ?? [];
      return photoIdsOf([...games().flatMap(({ record }) => record.setup.seats), ...seated]);
    },
  };
}
