import { ask } from '../../components/kit';
import { summarize } from '../../engine';
import type { DealMode } from '../../engine/game/record';
import { losesWork, newSeating, rematchOf } from '../../engine/seating/deal';
import type { DealtDeck, Seating } from '../../engine/seating/types';
import { newSeed } from '../../services/entropy';
import { useCustomRoles } from '../../stores/customRoles';
import { useLiveGame } from '../../stores/liveGame';
import { useSeating } from '../../stores/seating';
import { DEALS } from './deals';
import { useGameTab } from './useGameTab';

interface StartDeal {
  /** The players of a half-finished set-up keep their seats in the new one. */
  start: (deck: DealtDeck, mode: DealMode) => void;
  /** Deals the game on the board again, to the same players. */
  playAgain: () => void;
}

function mayReplace(): Promise<boolean> {
  return ask({
    title: 'Replace the unfinished setup?',
    message: 'Another game is half set up in the Game tab. Some of what you entered there would be lost.',
    confirmLabel: 'Replace',
    danger: true,
  });
}

export function useStartDeal(): StartDeal {
  const show = useGameTab();

  async function open(seating: Seating): Promise<void> {
    const { seating: old, replace } = useSeating.getState();
    if (old && losesWork(old, seating) && !(await mayReplace())) return;
    replace(seating);
    show(DEALS[seating.mode].screen);
  }

  return {
    start(deck, mode) {
      void open(newSeating(deck, mode, newSeed(), useSeating.getState().seating?.seats));
    },

    playAgain() {
      const { game } = useLiveGame.getState();
      if (!game) return;
      useCustomRoles.getState().recover(game.setup.customRoles);
      void open(rematchOf(game.setup, summarize(game), newSeed()));
    },
  };
}
