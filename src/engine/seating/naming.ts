import type { SeatSetup } from '../game/record';
import { cleanText, nameKey } from '../names';

/** The seats with no name, going round the table from `from`. */
export function unnamedSeats(seats: readonly SeatSetup[], from: number): number[] {
  const unnamed = seats.flatMap(({ name }, seat) => (cleanText(name) === '' ? seat : []));
  return [...unnamed.filter((seat) => seat >= from), ...unnamed.filter((seat) => seat < from)];
}

function completes(name: string, typed: string): boolean {
  return nameKey(name).startsWith(nameKey(typed));
}

/** The past names that nobody here has, with those that complete `typed` first. */
export function suggestNames(
  pastNames: readonly string[],
  seats: readonly SeatSetup[],
  typed: string,
): string[] {
  const seated = new Set(seats.map((seat) => nameKey(seat.name)));
  const absent = pastNames.filter((name) => !seated.has(nameKey(name)));
  return typed === ''
    ? absent
    : [...new Set([...absent.filter((name) => completes(name, typed)), ...absent])];
}

/** Where a suggested name goes: the current seat if it completes what is there, else the next unnamed one. */
export function seatForName(
  seats: readonly SeatSetup[],
  current: number | null,
  name: string,
): number | null {
  const typed = current === null ? undefined : seats[current]?.name;
  return typed !== undefined && completes(name, typed)
    ? current
    : (unnamedSeats(seats, current ?? 0)[0] ?? null);
}
