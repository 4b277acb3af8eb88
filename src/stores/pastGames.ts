import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { services } from '../services';
import { toast } from '../services/feedback/toast';
import { dropUnusedPhotos, saveChange, unsavedChanges } from '../services/storage/saveQueue';
import type { GameListing, WinCounts } from '../services/storage/types';
import { t } from '../services/words';
import { useLiveGame } from './liveGame';
import { forgetViewpoint } from './viewpoints';

const PAGE = 40;

interface History {
  /** Unfinished games, then finished ones, each newest first. Null until they are first read. */
  games: GameListing[] | null;
  hasMore: boolean;
  wins: WinCounts;
}

interface PastGamesStore extends History {
  refresh: () => Promise<void>;
  showMore: () => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Forgets the list, and any answer still on its way. */
  unload: () => void;
}

const UNREAD: History = { games: null, hasMore: false, wins: {} };

async function readHistory(count: number): Promise<History> {
  const { repository } = services();
  const unsaved = unsavedChanges();
  const [games, wins] = await Promise.all([
    repository.listGames(count + 1, unsaved),
    repository.countWins(unsaved),
  ]);
  return { games: games.slice(0, count), hasMore: games.length > count, wins };
}

const orOld = <T>(fresh: T, old: T | undefined): T =>
  old !== undefined && JSON.stringify(fresh) === JSON.stringify(old) ? old : fresh;

/** What reads the same as before stays the same object, so that it isn't drawn again. */
function keepingUnchanged({ games, hasMore, wins }: History, before: History): History {
  const listed = new Map(before.games?.map((game) => [game.id, game]));
  const kept = games && games.map((game) => orOld(game, listed.get(game.id)));
  return {
    games: shallow(kept, before.games) ? before.games : kept,
    hasMore,
    wins: orOld(wins, before.wins),
  };
}

export const usePastGames = create<PastGamesStore>((set, get) => {
  let latestRead = 0;

  async function read(more: number): Promise<void> {
    const thisRead = ++latestRead;
    try {
      const history = await readHistory(Math.max(PAGE, (get().games?.length ?? 0) + more));
      if (thisRead === latestRead) set(keepingUnchanged(history, get()));
    } catch {
      set({ games: get().games ?? [], hasMore: false });
      toast.error(t('storage.gamesUnread'));
    }
  }

  return {
    ...UNREAD,

    refresh: () => read(0),

    async showMore() {
      if (get().hasMore) await read(PAGE);
    },

    remove(id) {
      useLiveGame.getState().close(id);
      forgetViewpoint(id);
      saveChange({ place: 'games', key: id, value: null });
      dropUnusedPhotos();
      set({ games: get().games?.filter((game) => game.id !== id) ?? null });
      return read(0);
    },

    unload() {
      latestRead += 1;
      set(UNREAD);
    },
  };
});
