export const SCAN_STEPS = ['card', 'name', 'face'] as const;
export type ScanStep = (typeof SCAN_STEPS)[number];

/** One player's turn in front of the camera. */
export interface ScanTurn {
  seat: number;
  step: ScanStep;
  steps: ScanStep[];
  /** What skipping the name step leaves. */
  formerName: string;
}

/** A card from outside the deck, and the one that was taken out on a guess to make room for it. */
export interface Substitution {
  stray: string;
  displaced: string;
}

/** What scanning keeps with a set-up, so that it goes on after Back or a restart. */
export interface ScanProgress {
  /** A turn that has begun, or that the moderator asked for, then those that it interrupted. */
  turns: ScanTurn[];
  substitutions: Substitution[];
}

export const NO_SCAN_PROGRESS: ScanProgress = { turns: [], substitutions: [] };

/** Turns stay with their players when the one in `seat` leaves and the rest move up. */
export function withoutSeat(progress: ScanProgress, seat: number): ScanProgress {
  const turns = progress.turns
    .filter((turn) => turn.seat !== seat)
    .map((turn) => (turn.seat > seat ? { ...turn, seat: turn.seat - 1 } : turn));
  return { ...progress, turns };
}
