import type { DealMode, GameSetup, GameSummary, SeatSetup } from '../game/record';
import { seatName } from '../names';
import { seededRandom, shuffled } from '../random';
import { isTaken } from './seats';
import { EMPTY_SEAT, type DealtDeck, type Seating } from './types';

/** Takes every card back. Quick Play then gives each seat one from a fresh shuffle. */
export function redeal(seating: Seating, mode: DealMode, seed: number): Seating {
  const random = seededRandom(seed);
  const stack = mode === 'quick' ? shuffled(seating.roleIds, random) : [];
  const seats = seating.seats.map((seat, at) => ({ ...seat, roleId: stack[at] ?? null, cardCode: null }));
  return { ...seating, mode, seats };
}

/** Seats as many of `players` as the deck has cards for. */
export function newSeating(
  deck: DealtDeck,
  mode: DealMode,
  seed: number,
  players: readonly SeatSetup[] = [],
): Seating {
  const { deckId, deckName, roleIds } = deck;
  const seats = roleIds.map((_, at) => players[at] ?? EMPTY_SEAT);
  const seating = {
    deckId,
    deckName,
    roleIds,
    mode,
    seats,
    seed,
    firstRoleIds: roleIds,
    rematch: false,
    pulled: [],
  };
  return redeal(seating, mode, seed);
}

/** Whether putting `next` in the place of `old` would lose a player or a scanned card. */
export function losesWork(old: Seating, next: Seating): boolean {
  const stays = (player: SeatSetup): boolean =>
    next.seats.some((seat) => seat.name === player.name && seat.photoId === player.photoId);
  return hasScannedCards(old) || !old.seats.filter(isTaken).every(stays);
}

export function hasScannedCards({ mode, seats }: Seating): boolean {
  return mode === 'scan' && seats.some((seat) => seat.roleId !== null);
}

/** A game's players, under the names that they have now. "Seat N" is no name, since seats can move. */
export function playersOf(setup: GameSetup, { players }: GameSummary): SeatSetup[] {
  return players.map(({ name }, at) => ({
    ...EMPTY_SEAT,
    name: name === seatName('', at) ? '' : name,
    photoId: setup.seats[at]?.photoId ?? null,
  }));
}

export function rematchOf(setup: GameSetup, summary: GameSummary, seed: number): Seating {
  return { ...newSeating(setup, setup.mode, seed, playersOf(setup, summary)), rematch: true };
}
