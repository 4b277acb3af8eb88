// The use cases that fit a running game to the time that the table has.
import type { Game } from '../engine';
import { MINUTE_MS, type Proposal } from '../engine/timer';
import { useLiveGame } from './liveGame';
import { useSettings } from './settings';

export function minutesPlayed({ setup }: Game): number {
  return Math.max(0, Math.floor((Date.now() - Date.parse(setup.startedAt)) / MINUTE_MS));
}

/** The clocks change at once, unless they are running, and the pace with the next night or day. */
export function planRestOfGame(
  game: Game,
  { clocks, doubleUntil }: Pick<Proposal, 'clocks' | 'doubleUntil'>,
  minutesLeft: number,
): void {
  const { sendToGameInPlay, replan } = useLiveGame.getState();
  sendToGameInPlay({ type: 'setPace', doubleUntil });
  replan({ ...clocks, minutes: minutesPlayed(game) + minutesLeft });
}

/** Back to the settings' clocks and pace. */
export function dropPlan(): void {
  const { sendToGameInPlay, replan } = useLiveGame.getState();
  sendToGameInPlay({ type: 'setPace', doubleUntil: useSettings.getState().houseRules.doubleUntil });
  replan(null);
}
