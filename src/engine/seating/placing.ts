// Where the names of a pasted list would sit.
import { MAX_PLAYERS } from '../../data/catalog';
import type { SeatSetup } from '../game/record';
import { phrase, type Phrase } from '../messages/phrase';
import { cleanText, nameKey, nameProblem } from '../names';
import type { FoundName } from './nameList';
import { unnamedSeats } from './naming';
import { seatPlayers, swapSeats } from './seats';
import { EMPTY_SEAT, type Seating } from './types';

export interface Placing {
  /** The seat where the list was pasted. */
  from: number;
  /** Whether the list takes the place of everyone who is seated, from the first seat on. */
  replaceAll: boolean;
  /** Whether the table grows for the names that are left over. */
  addSeats: boolean;
}

interface PreviewRow {
  name: string;
  ticked: boolean;
  place: Phrase;
  problem: Phrase | null;
}

interface Preview {
  rows: PreviewRow[];
  /** Those that are ticked. */
  names: string[];
  /** How many seats the table could gain for them. */
  seatsToAdd: number;
  /** How many of them get no seat. */
  unseated: number;
}

/** The seats that a list's names take, in order. Those past the table's end are new. */
function seatsForList(seats: readonly SeatSetup[], { from, replaceAll, addSeats }: Placing): number[] {
  const free = replaceAll ? [...seats.keys()] : unnamedSeats(seats, from);
  const added = Array.from(
    { length: addSeats ? MAX_PLAYERS - seats.length : 0 },
    (_, at) => seats.length + at,
  );
  return [...free, ...added];
}

/** Names the seats that there are, and tells who needs a new one. Cards stay with seats, and faces with names. */
export function placeNames(
  seating: Seating,
  names: readonly string[],
  placing: Placing,
): { named: Seating; newcomers: string[] } {
  const { seats } = seating;
  const places = seatsForList(seats, placing);
  const players = seats.map((old, seat) => {
    const name = names[places.indexOf(seat)];
    if (!placing.replaceAll) return { ...old, name: name ?? old.name };
    if (name === undefined) return EMPTY_SEAT;
    return { ...(seats.find((other) => nameKey(other.name) === nameKey(name)) ?? EMPTY_SEAT), name };
  });
  const newcomers = names.filter((_, at) => (places[at] ?? 0) >= seats.length);
  return { named: seatPlayers(seating, players), newcomers };
}

/** The seats of those whom a list of everyone would seat elsewhere. */
export function seatsMovedBy({ seats }: Seating, names: readonly string[]): number[] {
  const keys = names.slice(0, seats.length).map(nameKey);
  return seats.flatMap(({ name }, seat) =>
    keys.includes(nameKey(name)) && keys[seat] !== nameKey(name) ? seat : [],
  );
}

/** Moves those who are seated to their places in a list of everyone, each with their card. */
export function inListOrder(seating: Seating, names: readonly string[]): Seating {
  const keys = names.slice(0, seating.seats.length).map(nameKey);
  return keys.reduce((table, key, seat) => {
    const from = table.seats.findIndex(({ name }, at) => keys[at] !== key && nameKey(name) === key);
    return from < 0 ? table : swapSeats(table, from, seat);
  }, seating);
}

function placeOf(seat: number | undefined, seats: readonly SeatSetup[]): Phrase {
  if (seat === undefined) return phrase('seating.listNoSeat');
  const name = cleanText(seats[seat]?.name ?? '');
  if (name !== '') return phrase('seating.listInPlaceOf', { seat: seat + 1, name });
  return phrase(seat < seats.length ? 'seating.seatName' : 'seating.listNewSeat', { seat: seat + 1 });
}

/**
 * `ticks` holds the moderator's own, by row. A name that the list repeats, or a long one, starts ticked, to be
 * mended in its seat: leaving it out would hand everyone after it the wrong card.
 */
export function previewList(
  seats: readonly SeatSetup[],
  found: readonly FoundName[],
  ticks: Readonly<Record<number, boolean>>,
  placing: Placing,
): Preview {
  const places = seatsForList(seats, placing);
  const staying = new Map(placing.replaceAll ? [] : seats.map(({ name }) => [nameKey(name), [name]]));
  const taken = new Map(staying);
  const names: string[] = [];
  const rows = found.map(({ name, likely }, at) => {
    const key = nameKey(name);
    const problem = nameProblem(name, taken.get(key) ?? []);
    const ticked = ticks[at] ?? (likely && !staying.has(key));
    if (!ticked)
      return { name, ticked, place: phrase('seating.listSkipped'), problem: likely ? problem : null };
    taken.set(key, [name]);
    names.push(name);
    return { name, ticked, place: placeOf(places[names.length - 1], seats), problem };
  });
  const atMost = seatsForList(seats, { ...placing, addSeats: true }).slice(0, names.length);
  const seatsToAdd = atMost.filter((seat) => seat >= seats.length).length;
  return { rows, names, seatsToAdd, unseated: Math.max(0, names.length - places.length) };
}
