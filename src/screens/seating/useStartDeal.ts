import { ask } from '../../components/kit';
import type { DealMode } from '../../engine/game/record';
import type { SetUpChange } from '../../engine/seating/changes';
import { namesGoneHome } from '../../engine/seating/rematch';
import type { DealtDeck } from '../../engine/seating/types';
import { t } from '../../services/words';
import { useLiveGame } from '../../stores/liveGame';
import { playAgainChange } from '../../stores/setUpChanges';
import { DEALS } from './deals';
import { requestChange } from './requestChange';
import { useGameTab } from './useGameTab';

interface StartDeal {
  /** Goes on with the deal if this deck is being set up already. Otherwise the players keep their seats. */
  start: (deck: DealtDeck, mode: DealMode) => Promise<void>;
  /** Deals the game on the board again, to the same players. */
  playAgain: () => Promise<void>;
}

function mayLeaveOut(names: readonly string[]): Promise<boolean> {
  const count = names.length;
  return ask({
    title: t('seating.goneHomeTitle', { names }),
    message: t('seating.goneHomeMessage', { count }),
    confirmLabel: t('seating.leaveOut'),
    cancelLabel: t('seating.keepSeats', { count }),
  });
}

export function useStartDeal(): StartDeal {
  const show = useGameTab();

  async function open(change: SetUpChange, mode: DealMode): Promise<void> {
    if (await requestChange(change)) show(DEALS[mode].screen);
  }

  return {
    start: (deck, mode) => open({ type: 'start', deck, mode }, mode),

    async playAgain() {
      const { game } = useLiveGame.getState();
      if (!game) return;
      const gone = namesGoneHome(game);
      const everyone = gone.length === 0 || !(await mayLeaveOut(gone));
      await open(playAgainChange(game, everyone), game.setup.mode);
    },
  };
}
