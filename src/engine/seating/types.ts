import type { Role } from '../../data/types';
import type { DealMode, SeatSetup, TimePlan } from '../game/record';
import type { ScanProgress } from '../scan/progress';

export interface DealtDeck {
  deckId: string | null;
  deckName: string | null;
  roleIds: string[];
  /** The pins, one id a copy. */
  requiredRoleIds?: string[];
  customRoles?: Role[];
}

export type HeldCard = Pick<SeatSetup, 'roleId' | 'cardCode'>;

export interface SetUpSeat extends SeatSetup {
  /** The card that this player had in each other way to deal, for when the moderator switches back. */
  otherDeals?: Partial<Record<DealMode, HeldCard>>;
  /** This player has been shown the card that they hold with no cards. */
  seen?: boolean;
}

/** A game being set up, with its own copy of its deck, pins and custom roles. It has one seat for each card. */
export interface Seating extends Required<DealtDeck> {
  mode: DealMode;
  /** Opened by "Play again", so the players are already known. */
  rematch: boolean;
  /** The deck as the set-up received it. */
  firstRoleIds: string[];
  /** Names are as typed; an empty one becomes "Seat N" when the game begins. */
  seats: SetUpSeat[];
  /** The card set aside for a role that learns its true one later. It is kept while that role is out of the deck. */
  spareRoleId: string | null;
  /** Draws the spare card. */
  seed: number;
  /** The roles ticked off the pull list. */
  pulled: string[];
  scan: ScanProgress;
  /** The seat that the moderator stands at, while they walk round to show the cards. */
  walkAt: number | null;
  /** The clocks and pace that fit the time that the table has, and for how many they were worked out. */
  timing: { plan: TimePlan; doubleUntil: number | null; players: number } | null;
}

export const NO_HELD_CARD: HeldCard = { roleId: null, cardCode: null };

export const EMPTY_SEAT: SeatSetup = { name: '', photoId: null, ...NO_HELD_CARD };
