import type { SeatSetup } from '../game/record';
import { nameKey } from '../names';
import { withoutSeat, withSeatMoved } from '../scan/progress';
import { EMPTY_SEAT, type Seating, type SetUpSeat } from './types';

/** Somebody has been named or photographed for this seat. */
export function isTaken(seat: SeatSetup): boolean {
  return seat.name.trim() !== '' || seat.photoId !== null;
}

export function isEmptySeat(seat: SeatSetup): boolean {
  return !isTaken(seat) && seat.roleId === null;
}

export function patchSeat(seating: Seating, seat: number, patch: Partial<SetUpSeat>): Seating {
  return { ...seating, seats: seating.seats.map((old, at) => (at === seat ? { ...old, ...patch } : old)) };
}

/** A player takes their card along, and their turn at the camera. */
export function moveSeat(seating: Seating, from: number, to: number): Seating {
  if (!seating.seats[from] || !seating.seats[to]) return seating;
  const seats = [...seating.seats];
  seats.splice(to, 0, ...seats.splice(from, 1));
  return { ...seating, seats, scan: withSeatMoved(seating.scan, from, to) };
}

export function swapSeats(seating: Seating, one: number, other: number): Seating {
  return moveSeat(moveSeat(seating, one, other), other + Math.sign(one - other), one);
}

/** The deck is left with a card too many. */
export function closeSeat(seating: Seating, seat: number): Seating {
  const seats = seating.seats.filter((_, at) => at !== seat);
  return { ...seating, seats, scan: withoutSeat(seating.scan, seat) };
}

/** Takes an entry off the list and leaves the deck alone, so an empty seat opens at the end. */
export function vacateSeat(seating: Seating, seat: number): Seating {
  return closeSeat({ ...seating, seats: [...seating.seats, EMPTY_SEAT] }, seat);
}

/** The cards whose holders are known. */
export function heldCards(seats: readonly SeatSetup[]): string[] {
  return seats.flatMap((seat) => seat.roleId ?? []);
}

export function photoIdsOf(seats: readonly SeatSetup[]): string[] {
  return seats.flatMap((seat) => seat.photoId ?? []);
}

/** Gives each seat the name and face of the same place in `players`, and leaves the cards where they are. */
export function seatPlayers(seating: Seating, players: readonly SeatSetup[]): Seating {
  const seats = seating.seats.map((seat, at) => {
    const { name, photoId } = players[at] ?? EMPTY_SEAT;
    const isSomebodyElse = seat.name !== '' && name !== '' && nameKey(name) !== nameKey(seat.name);
    return { ...seat, name, photoId, ...(seat.seen && isSomebodyElse && { seen: false }) };
  });
  return { ...seating, seats };
}
