import type { DealMode, SeatSetup } from '../game/record';

export interface DealtDeck {
  deckId: string | null;
  deckName: string | null;
  roleIds: string[];
}

/** A game being set up. It always has one seat for each card. */
export interface Seating extends DealtDeck {
  mode: DealMode;
  /** Opened by "Play again", so the players are already known. */
  rematch: boolean;
  /** The deck before any player was added or dropped. */
  firstRoleIds: string[];
  /** Names are as typed; an empty one becomes "Seat N" when the game begins. */
  seats: SeatSetup[];
  /** Draws the spare card, so that it stays the same after a restart. */
  seed: number;
  /** The roles ticked off the pull list. */
  pulled: string[];
}

export const EMPTY_SEAT: SeatSetup = { name: '', roleId: null, photoId: null, cardCode: null };
