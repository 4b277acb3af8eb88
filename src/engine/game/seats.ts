import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import { who } from './phrases';
import type { MarkRule, Table, Turn } from './powers';
import { seatIn, type Seat } from './state';
import { isNight } from './time';

/** Seats are numbered clockwise, so the next seat is on a player's left. */
export const LEFT = 1;
export const RIGHT = -1;

export function seatAt(table: Table, seat: number): Seat {
  return seatIn(table.state, seat);
}

export function ownSeat({ table, self }: Turn): Seat {
  return seatAt(table, self);
}

export function roleAt(table: Table, seat: number): Role {
  return roleOf(table.roles, seatAt(table, seat).roleId);
}

export function isAlive(table: Table, seat: number): boolean {
  return seatAt(table, seat).life === 'alive';
}

type SeatTest = (player: Seat, seat: number) => boolean;

export function seatsWhere(table: Table, test: SeatTest): number[] {
  const found: number[] = [];
  table.state.seats.forEach((player, seat) => {
    if (test(player, seat)) found.push(seat);
  });
  return found;
}

export function living(table: Table, test?: SeatTest): number[] {
  return seatsWhere(table, (player, seat) => player.life === 'alive' && (!test || test(player, seat)));
}

export function livingWolves(table: Table): number[] {
  return living(table, (player) => player.wolf);
}

/** The seats that a roll call has yet to find a card for. */
export function undealt(table: Table): number[] {
  return seatsWhere(table, (player) => player.dealtRoleId === null);
}

/** Every other seat, nearest first, going one way round. */
function around(table: Table, from: number, direction: number): number[] {
  const size = table.state.seats.length;
  const seats: number[] = [];
  for (let step = 1; step < size; step++) seats.push((from + direction * step + size) % size);
  return seats;
}

export function livingAround(table: Table, from: number, direction: number): number[] {
  return around(table, from, direction).filter((seat) => isAlive(table, seat));
}

/** The nearest living player on each side, the right one first. */
export function neighbors(table: Table, seat: number): number[] {
  return [...new Set([RIGHT, LEFT].flatMap((side) => livingAround(table, seat, side).slice(0, 1)))];
}

function bearersOf(table: Table, trait: keyof MarkRule): number[] {
  return table.state.marks
    .filter((mark) => table.rulebook.marks.get(mark.kind)?.[trait])
    .map((mark) => mark.seat);
}

export function absentees(table: Table): number[] {
  return isNight(table) ? [] : bearersOf(table, 'absent');
}

export function whyAway(table: Table, seat: number): string | null {
  return absentees(table).includes(seat) ? `${who(seat)} is away today.` : null;
}

export function voters(table: Table): number[] {
  const voteless = bearersOf(table, 'voteless');
  return living(table, (_, seat) => !voteless.includes(seat));
}
