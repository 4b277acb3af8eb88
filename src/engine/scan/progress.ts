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
  /** The seats of those who played the last game. They are not asked again for a name or face that was skipped. */
  returning: number[];
}

export const NO_SCAN_PROGRESS: ScanProgress = { turns: [], substitutions: [], returning: [] };

/** `newSeat` gives no seat for a player who has left. */
function reseated(progress: ScanProgress, newSeat: (seat: number) => number[]): ScanProgress {
  return {
    ...progress,
    turns: progress.turns.flatMap((turn) => newSeat(turn.seat).map((seat) => ({ ...turn, seat }))),
    returning: progress.returning.flatMap(newSeat),
  };
}

/** Turns stay with their players when the one in `gone` leaves and the rest move up. */
export function withoutSeat(progress: ScanProgress, gone: number): ScanProgress {
  return reseated(progress, (seat) => (seat === gone ? [] : [seat - Number(seat > gone)]));
}

export function withSeatMoved(progress: ScanProgress, from: number, to: number): ScanProgress {
  return reseated(progress, (seat) => {
    const closedUp = seat - Number(seat > from);
    return [seat === from ? to : closedUp + Number(closedUp >= to)];
  });
}
