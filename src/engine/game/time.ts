// Time runs in ticks: night N with its dawn is tick 2N, and day N is tick 2N + 1.
import type { GameSnapshot } from './context';
import type { Stage } from './facts';

export function isNightStage(stage: Stage): boolean {
  return stage === 'calls' || stage === 'dawn';
}

export function isNight({ state }: GameSnapshot): boolean {
  return isNightStage(state.stage);
}

export function isOver({ state }: GameSnapshot): boolean {
  return state.stage === 'over';
}

/** The name of a question's step when it was asked aloud. */
export const ASKED_ALOUD = 'aloud';

/** At dawn, the first words that are read wake the table. */
export function areEyesClosed(game: GameSnapshot): boolean {
  return (
    isNight(game) &&
    !game.state.answered.some(({ step }) => game.state.stage === 'dawn' && step.name === ASKED_ALOUD)
  );
}

export function dayTick(round: number): number {
  return round * 2 + 1;
}

export function now(game: GameSnapshot): number {
  return dayTick(game.state.round) - Number(isNight(game));
}

export function nextNight({ state }: GameSnapshot): number {
  return dayTick(state.round) + 1;
}

/** The first day whose discussion has not opened yet. */
export function comingDay({ state }: GameSnapshot): number {
  return dayTick(state.round + Number(state.stage === 'talk' || state.stage === 'dusk'));
}

export function roundOf(tick: number): number {
  return Math.floor(tick / 2);
}
