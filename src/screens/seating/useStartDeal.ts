import { ask } from '../../components/kit';
import type { DealMode } from '../../engine';
import { namesGoneHome, type DealtDeck, type Seating, type SetUpChange } from '../../engine/seating';
import { t } from '../../services/words';
import { useLiveGame } from '../../stores/liveGame';
import { withTodaysNames } from '../../stores/playersAsPeople';
import { playAgainChange } from '../../stores/setUpChanges';
import { DEALS } from './deals';
import { requestChange } from './questions';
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

/** The game on the board, dealt again to the same players, after a question about any who went home. */
export async function askForRematch(): Promise<Seating | null> {
  const { game } = useLiveGame.getState();
  if (!game) return null;
  const gone = namesGoneHome(game);
  const everyone = gone.length === 0 || !(await mayLeaveOut(gone));
  const change = playAgainChange(await withTodaysNames(game), everyone);
  return change.type === 'playAgain' ? change.rematch : null;
}

export function useStartDeal(): StartDeal {
  const show = useGameTab();

  async function open(change: SetUpChange, mode: DealMode): Promise<void> {
    await requestChange(change, () => show(DEALS[mode].screen));
  }

  return {
    start: (deck, mode) => open({ type: 'start', deck, mode }, mode),

    async playAgain() {
      const rematch = await askForRematch();
      if (rematch) await open({ type: 'playAgain', rematch }, rematch.mode);
    },
  };
}
