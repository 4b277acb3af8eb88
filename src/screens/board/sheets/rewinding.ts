import { logOf } from '../../../engine';
import type { LogEntry } from '../../../engine/view/types';
import { openSheet } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';

/** Where a rewind to this phase's heading lands. */
export function phaseBefore({ phase, round }: LogEntry): string {
  if (phase === 'night') return round === 1 ? 'the start' : `Day ${round - 1}`;
  return `${phase === 'dawn' ? 'Night' : 'Dawn'} ${round}`;
}

export function askToRewind(entry: LogEntry): void {
  const { actionId, heading, text } = entry;
  if (actionId === null) return;
  openSheet({
    kind: 'rewind',
    actionId,
    title: heading ? `Go back to ${phaseBefore(entry)}?` : 'Rewind the game?',
    message: `${heading ? '' : `Play goes back to just before: “${text}” `}Everything since then is taken back for good.`,
  });
}

export function askToLeavePhase(): void {
  const { game } = useLiveGame.getState();
  const start = game && logOf(game).findLast(({ heading }) => heading);
  if (start) askToRewind(start);
}
