import { pinsIn } from '../deck/cards';
import type { DealMode, SeatSetup } from '../game/record';
import { without } from '../lists';
import { seededRandom, shuffled } from '../random';
import { NO_SCAN_PROGRESS } from '../scan/progress';
import { heldCards } from './seats';
import { EMPTY_SEAT, NO_HELD_CARD, type DealtDeck, type Seating, type SetUpSeat } from './types';

/** Whether the app says who gets which card, and doesn't learn it. */
export function isDealtByApp(mode: DealMode): boolean {
  return mode === 'quick' || mode === 'noCards';
}

function withoutCards({ otherDeals, seen, ...player }: SetUpSeat): SeatSetup {
  return { ...player, ...NO_HELD_CARD };
}

/** Takes back every card, in every way to deal. Where the app deals, it shuffles afresh. */
export function redeal(seating: Seating, seed: number): Seating {
  const scan = { ...NO_SCAN_PROGRESS, returning: seating.scan.returning };
  return finishDeal({ ...seating, seats: seating.seats.map(withoutCards), scan }, seed);
}

/**
 * Everyone keeps their card, and where the app deals it gives out the rest. When the deck lacks a card that somebody holds,
 * all are dealt again: handing one player another card would tell the table what it is.
 */
export function finishDeal(seating: Seating, seed: number): Seating {
  const held = heldCards(seating.seats);
  if (without(held, seating.roleIds).length > 0) return redeal(seating, seed);
  if (!isDealtByApp(seating.mode)) return seating;
  const stack = shuffled(without(seating.roleIds, held), seededRandom(seed));
  const seats = seating.seats.map((seat) =>
    seat.roleId === null ? { ...seat, roleId: stack.shift() ?? null } : seat,
  );
  return { ...seating, seats };
}

/** The table as it stood in another way to deal. The cards of this way are kept for the way back. */
export function inMode(seating: Seating, mode: DealMode): Seating {
  const seats = seating.seats.map(({ roleId, cardCode, ...seat }) => {
    const { [mode]: card = NO_HELD_CARD, ...otherDeals } = {
      ...seat.otherDeals,
      [seating.mode]: { roleId, cardCode },
    };
    return { ...seat, ...card, otherDeals };
  });
  return { ...seating, mode, seats, walkAt: null };
}

/** Seats as many of `players` as the deck has cards for. */
export function newSeating(
  { deckId, deckName, roleIds, requiredRoleIds = [], customRoles = [] }: DealtDeck,
  mode: DealMode,
  seed: number,
  players: readonly SeatSetup[] = [],
): Seating {
  const seating = {
    deckId,
    deckName,
    roleIds,
    firstRoleIds: roleIds,
    requiredRoleIds: pinsIn({ requiredRoleIds, roleIds }),
    customRoles,
    spareRoleId: null,
    mode,
    seats: roleIds.map((_, at) => players[at] ?? EMPTY_SEAT),
    seed,
    rematch: false,
    pulled: [],
    scan: NO_SCAN_PROGRESS,
    walkAt: null,
    timing: null,
  };
  return redeal(seating, seed);
}
