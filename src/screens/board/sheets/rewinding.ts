import { logFor, type LogEntry } from '../../../engine';
import { t } from '../../../services/words';
import { openSheet } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';

/** Where a rewind to this phase's heading lands. */
function phaseBefore({ phase, round }: Pick<LogEntry, 'phase' | 'round'>): { phase: string; round: number } {
  if (phase === 'night') return { phase: round === 1 ? 'start' : 'day', round: round - 1 };
  return { phase: phase === 'dawn' ? 'night' : 'dawn', round };
}

export function backLabel(heading: Pick<LogEntry, 'phase' | 'round'>): string {
  return t('board.backTo', phaseBefore(heading));
}

export function askToRewind(entry: LogEntry): void {
  const { actionId, heading, text } = entry;
  if (actionId === null) return;
  openSheet({
    kind: 'rewind',
    actionId,
    title: heading ? t('board.backToQuestion', phaseBefore(entry)) : t('board.rewindQuestion'),
    message: heading ? t('board.backToDetail') : t('board.rewindDetail', { text }),
  });
}

export function askToLeavePhase(): void {
  const { game } = useLiveGame.getState();
  const start = game && logFor(game, 'moderator').findLast(({ heading }) => heading);
  if (start) askToRewind(start);
}
