import { ask, toast } from '../../components/kit';
import type { Deck } from '../../data/types';
import type { DealMode, SeatSetup } from '../../engine';
import type { Seating } from '../../engine/seating';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { t, words } from '../../services/words';
import {
  draftDeckFor,
  hasUnusedDraft,
  isOnlyAttendance,
  seatingWith,
  type DeckWish,
} from '../../stores/nextGame';
import { useSeating } from '../../stores/seating';
import { DEALS, requestChange, useGameTab } from '../seating';

interface NextGame {
  /** Shows a deck for these players in the builder. They wait in the set-up, and so keep their seats whatever is dealt. */
  buildDeck: (players: readonly SeatSetup[], wish: DeckWish) => Promise<void>;
  dealSavedDeck: (players: readonly SeatSetup[], deck: Deck, mode: DealMode) => Promise<void>;
}

async function replaceSetUp(seating: Seating): Promise<boolean> {
  if (!isOnlyAttendance()) return requestChange({ type: 'playAgain', rematch: seating });
  useSeating.getState().replace(seating);
  return true;
}

function mayDropDraft(): Promise<boolean> {
  return ask({
    title: t('people.dropDraftTitle'),
    message: t('people.dropDraftDetail'),
    confirmLabel: t('common.discard'),
    danger: true,
  });
}

export function useNextGame(): NextGame {
  const navigation = useAppNavigation();
  const showGameTab = useGameTab();
  return {
    async buildDeck(players, wish) {
      if (hasUnusedDraft() && !(await mayDropDraft())) return;
      const outcome = await draftDeckFor(players, wish, replaceSetUp);
      if (typeof outcome === 'object') return toast.error(t('decks.noDeckFits'), words(outcome));
      // The form lies under the cards, so that Back leads to it.
      const routes = (['DeckList', 'DeckBuilder', 'DeckResult'] as const).map((name) => ({ name }));
      if (outcome) navigation.navigate('DecksTab', { state: { routes } });
    },

    async dealSavedDeck(players, deck, mode) {
      const seating = seatingWith(players, { ...deck, deckId: deck.id, deckName: deck.name }, mode);
      if (await replaceSetUp(seating)) showGameTab(DEALS[mode].screen);
    },
  };
}
