// With no cards, the moderator walks round the table and shows each player theirs on the phone.
import { patchSeat } from './seats';
import type { Seating } from './types';

/** The seats that have yet to be shown their card. */
export function unseenSeats({ mode, seats }: Seating): number[] {
  return mode === 'noCards' ? seats.flatMap(({ seen }, seat) => (seen ? [] : seat)) : [];
}

/** The next player on the way round who has not seen their card; null when no other is left. */
export function nextStop(seating: Seating): number | null {
  const from = seating.walkAt ?? -1;
  const others = unseenSeats(seating).filter((seat) => seat !== from);
  return others.find((seat) => seat > from) ?? others[0] ?? null;
}

export function withCardSeen(seating: Seating): Seating {
  return seating.walkAt === null ? seating : patchSeat(seating, seating.walkAt, { seen: true });
}
