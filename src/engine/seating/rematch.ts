import { MIN_PLAYERS } from '../../data/catalog';
import type { Collection } from '../deck';
import type { Game } from '../game/history';
import type { SeatSetup } from '../game/record';
import { seatName } from '../names';
import { newSeating, redeal } from './deal';
import { withOwnRoles } from './ownDeck';
import { firstDeckFor } from './players';
import { EMPTY_SEAT, type Seating } from './types';

interface RematchChoices {
  /** Whether those who went home get a seat. */
  everyone: boolean;
  requiredRoleIds: string[];
}

/** A game's players, under the names that they have now. "Seat N" is no name, since seats can move. */
export function playersOf({ setup, state }: Game): SeatSetup[] {
  return state.seats.map(({ name }, at) => ({
    ...EMPTY_SEAT,
    name: name === seatName('', at) ? '' : name,
    photoId: setup.seats[at]?.photoId ?? null,
  }));
}

export function namesGoneHome({ state }: Game): string[] {
  return state.seats.flatMap(({ name, life }) => (life === 'left' ? name : []));
}

/** The cards that were really on the table, as corrected. An unfinished roll call has corrected none. */
function trueCards({ setup, state }: Game): string[] {
  const dealt = state.seats.flatMap(({ dealtRoleId }) => dealtRoleId ?? []);
  return dealt.length === state.seats.length ? dealt : setup.roleIds;
}

export function rematchOf(
  game: Game,
  { everyone, requiredRoleIds }: RematchChoices,
  collection: Collection,
  seed: number,
): Seating {
  const deck = { ...game.setup, roleIds: trueCards(game), requiredRoleIds };
  const full = { ...newSeating(deck, game.setup.mode, seed, playersOf(game)), rematch: true };
  const seats = full.seats.filter((_, at) => everyone || game.state.seats[at]?.life !== 'left');
  const scan = { ...full.scan, returning: [...seats.keys()] };
  while (seats.length < MIN_PLAYERS) seats.push(EMPTY_SEAT);
  const own = withOwnRoles(collection, full.customRoles);
  const roleIds = seats.length === full.seats.length ? full.roleIds : firstDeckFor(seats.length, full, own);
  return redeal({ ...full, seats, roleIds, scan }, seed);
}
