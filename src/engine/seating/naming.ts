import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { SeatSetup } from '../game/record';
import { cleanText, MAX_NAME_LENGTH, nameKey, nameProblem } from '../names';
import { listOf } from '../wording';
import { isPastedList, parseNameList } from './nameList';
import { patchSeat } from './seats';
import type { Seating } from './types';

/** Far more than 68 numbered names take. */
const LONGEST_PASTE = 5000;
const MOST_QUOTED = 5;

interface Entry {
  seating: Seating;
  /** What a pasted list left for the moderator to look at. */
  report: string | null;
}

function quoted(name: string): string {
  const characters = [...splitGraphemes(name)];
  return `“${characters.slice(0, MAX_NAME_LENGTH).join('')}${characters.length > MAX_NAME_LENGTH ? '…' : ''}”`;
}

function sentence(fault: string, names: readonly string[]): string[] {
  const rest = names.length > MOST_QUOTED ? [`${names.length - MOST_QUOTED} more`] : [];
  return names.length === 0
    ? []
    : [`${fault}: ${listOf([...names.slice(0, MOST_QUOTED).map(quoted), ...rest])}.`];
}

/** The seats with no name, going round the table from `from`. */
function unnamedSeats(seats: readonly SeatSetup[], from: number): number[] {
  const unnamed = seats.flatMap(({ name }, seat) => (cleanText(name) === '' ? seat : []));
  return [...unnamed.filter((seat) => seat >= from), ...unnamed.filter((seat) => seat < from)];
}

/**
 * A repeat or an over-long name keeps its seat, to be mended there: leaving it out would hand everyone
 * after it the wrong card. Repeats only give way when the seats run out.
 */
function fillSeats(cleared: Seating, from: number, names: readonly string[]): Entry {
  const free = unnamedSeats(cleared.seats, from);
  const seen = new Set(cleared.seats.map((seat) => nameKey(seat.name)));
  const repeats: string[] = [];
  const queue: string[] = [];
  let surplus = names.length - free.length;
  for (const name of names) {
    const repeated = seen.has(nameKey(name));
    seen.add(nameKey(name));
    if (repeated) repeats.push(name);
    if (repeated && surplus > 0) surplus -= 1;
    else queue.push(name);
  }

  const tooLong = queue.slice(0, free.length).filter((name) => nameProblem(name, []) !== null);
  const report = [
    ...sentence('Repeated', repeats),
    ...sentence(`Over ${MAX_NAME_LENGTH} characters`, tooLong),
    ...sentence('No seat left for', queue.slice(free.length)),
  ];
  const seating = free.reduce(
    (filled, seat, at) => patchSeat(filled, seat, { name: queue[at] ?? '' }),
    cleared,
  );
  return { seating, report: report.join(' ') || null };
}

/** Takes what a seat's name field now holds. A pasted list fills that seat and the unnamed ones after it. */
export function enterName(seating: Seating, seat: number, text: string): Entry {
  if (text.length > LONGEST_PASTE) return { seating, report: 'That is too much text to be a list of names.' };
  if (!isPastedList(seating.seats[seat]?.name ?? '', text)) {
    return { seating: patchSeat(seating, seat, { name: text }), report: null };
  }
  const names = parseNameList(text);
  if (names.length === 0) return { seating, report: 'There are no names in that text.' };
  return fillSeats(patchSeat(seating, seat, { name: '' }), seat, names);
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
