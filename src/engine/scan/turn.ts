import type { SeatSetup } from '../game/record';
import { nameProblems } from '../seating/begin';
import type { Seating } from '../seating/types';

export type Step = 'card' | 'name' | 'face';

/** One player's turn in front of the camera. */
export interface Turn {
  seat: number;
  step: Step;
  steps: readonly Step[];
  /** What skipping the name step leaves. */
  formerName: string;
}

export interface StepChoice {
  readNames: boolean;
  takeFaces: boolean;
}

export const CARDS_ONLY: StepChoice = { readNames: false, takeFaces: false };

/** The first player without a role, and whatever is still unknown about them; null when all have one. */
export function nextTurn({ seats, rematch }: Seating, choice: StepChoice): Turn | null {
  const player = seats.find(({ roleId }) => roleId === null);
  if (!player) return null;
  const { readNames, takeFaces } = rematch ? CARDS_ONLY : choice;
  const steps: Step[] = ['card'];
  if (readNames && player.name === '') steps.push('name');
  if (takeFaces && player.photoId === null) steps.push('face');
  return { seat: seats.indexOf(player), step: 'card', steps, formerName: player.name };
}

export function afterStep(turn: Turn): Turn | null {
  const step = turn.steps[turn.steps.indexOf(turn.step) + 1];
  return step ? { ...turn, step } : null;
}

/** What is left of a turn once some steps have been switched off. */
export function withoutUnwanted(turn: Turn, { readNames, takeFaces }: StepChoice): Turn | null {
  const wanted = (step: Step): boolean => ({ card: true, name: readNames, face: takeFaces })[step];
  const step = turn.steps.slice(turn.steps.indexOf(turn.step)).find(wanted);
  return step ? { ...turn, step, steps: turn.steps.filter(wanted) } : null;
}

export function seatNameProblem(name: string, seat: number, seats: readonly SeatSetup[]): string | null {
  const renamed = seats.map((player, at) => (at === seat ? { ...player, name } : player));
  return nameProblems(renamed, seat)[seat] ?? null;
}

export function scannedCount({ seats }: Seating): number {
  return seats.filter(({ roleId }) => roleId !== null).length;
}
