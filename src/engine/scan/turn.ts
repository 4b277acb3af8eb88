import type { SeatSetup } from '../game/record';
import type { Phrase } from '../messages/phrase';
import { nameProblems } from '../seating/begin';
import { EMPTY_SEAT, type Seating } from '../seating/types';
import type { ScanStep, ScanTurn } from './progress';

export interface StepChoice {
  readNames: boolean;
  takeFaces: boolean;
}

export const CARDS_ONLY: StepChoice = { readNames: false, takeFaces: false };

/** A turn that begins with `step`. A player's first card is followed by whatever is still unknown about them. */
export function turnAt({ seats, scan }: Seating, seat: number, step: ScanStep, choice: StepChoice): ScanTurn {
  const { name, photoId, roleId } = seats[seat] ?? EMPTY_SEAT;
  const steps = [step];
  if (step === 'card' && roleId === null && !scan.returning.includes(seat)) {
    if (choice.readNames && name === '') steps.push('name');
    if (choice.takeFaces && photoId === null) steps.push('face');
  }
  return { seat, step, steps, formerName: name };
}

/**
 * The turn that is under way, or else that of the first player without a role; null when all have one.
 * Without a camera there are no names to read or faces to take.
 */
export function currentTurn(seating: Seating, choice: StepChoice, hasCamera: boolean): ScanTurn | null {
  const { seats, scan } = seating;
  const open = scan.turns.find(({ seat, step }) => seat < seats.length && (hasCamera || step === 'card'));
  const next = seats.findIndex(({ roleId }) => roleId === null);
  return open ?? (next < 0 ? null : turnAt(seating, next, 'card', hasCamera ? choice : CARDS_ONLY));
}

function othersThan(turn: ScanTurn, turns: readonly ScanTurn[]): ScanTurn[] {
  return turns.filter(({ seat, step }) => seat !== turn.seat || step !== turn.step);
}

/** Puts a turn first. If that step was open already, it keeps the steps that were to follow. */
export function withTurnFirst(turns: readonly ScanTurn[], turn: ScanTurn): ScanTurn[] {
  const others = othersThan(turn, turns);
  return [turns.find((open) => !others.includes(open)) ?? turn, ...others];
}

export function withStepDone(turns: readonly ScanTurn[], turn: ScanTurn): ScanTurn[] {
  const step = turn.steps[turn.steps.indexOf(turn.step) + 1];
  return step ? withTurnFirst(othersThan(turn, turns), { ...turn, step }) : othersThan(turn, turns);
}

/** What is left of the turns once some steps have been switched off. */
export function withoutUnwanted(
  turns: readonly ScanTurn[],
  { readNames, takeFaces }: StepChoice,
): ScanTurn[] {
  const wanted = (step: ScanStep): boolean => ({ card: true, name: readNames, face: takeFaces })[step];
  return turns.flatMap((turn) => {
    const step = turn.steps.slice(turn.steps.indexOf(turn.step)).find(wanted);
    return step ? { ...turn, step, steps: turn.steps.filter(wanted) } : [];
  });
}

export function seatNameProblem(name: string, seat: number, seats: readonly SeatSetup[]): Phrase | null {
  const renamed = seats.map((player, at) => (at === seat ? { ...player, name } : player));
  return nameProblems(renamed, seat)[seat] ?? null;
}

export function scannedCount({ seats }: Seating): number {
  return seats.filter(({ roleId }) => roleId !== null).length;
}
