import { MIN_PLAYERS, VILLAGER_ID } from '../../data/catalog';
import type { Collection } from '../deck';
import type { Game } from '../game/history';
import type { SeatSetup } from '../game/record';
import { playerIn, type Player } from '../game/state';
import { countOf, without } from '../lists';
import { seatName } from '../names';
import { newSeating, redeal } from './deal';
import { collectionFor } from './ownDeck';
import { firstDeckFor } from './players';
import { EMPTY_SEAT, type Seating } from './types';

interface RematchChoices {
  /** Whether those who went home get a seat. */
  everyone: boolean;
  requiredRoleIds: string[];
}

function seated({ state }: Game): Player[] {
  return state.chairs.map((id) => playerIn(state, id));
}

/** A game's players as they sit now, under the names that they have now. "Seat N" is no name, since seats can move. */
export function playersOf(game: Game): SeatSetup[] {
  return seated(game).map(({ id, name, photoId, personId }, seat) => ({
    ...EMPTY_SEAT,
    name: [id, seat].some((at) => name === seatName('', at)) ? '' : name,
    photoId,
    ...(personId && { personId }),
  }));
}

export function namesGoneHome(game: Game): string[] {
  return seated(game).flatMap(({ name, life }) => (life === 'left' ? name : []));
}

/** The cards that a roll call skipped, and that nobody has been given since. Their holders count as Villagers. */
function skippedCards({ setup, events, state }: Game): string[] {
  if (setup.mode !== 'rollCall') return [];
  const found = new Map(
    events.flatMap(({ fact }) => (fact.kind === 'dealt' ? [[fact.player, fact.card.roleId]] : [])),
  );
  const held = state.players.slice(0, setup.seats.length).flatMap(({ dealtRoleId }) => dealtRoleId ?? []);
  const missing = without(setup.roleIds, held);
  const correctedAway = without([...found.values()], held);
  const standIns = (cards: string[]): number => countOf(without(cards, setup.roleIds), VILLAGER_ID);
  // A card that was corrected away comes last: it is still out there only if a skipped one took its place.
  const neverFound = without(missing, correctedAway);
  const count = Math.min(standIns(held), standIns([...found.values()]));
  return [...neverFound, ...without(missing, neverFound)].slice(0, count);
}

/** The cards that were really on the table, as corrected. An unfinished roll call has corrected none. */
function trueCards(game: Game): string[] {
  const dealt = seated(game).flatMap(({ dealtRoleId }) => dealtRoleId ?? []);
  if (dealt.length < game.state.players.length) return game.setup.roleIds;
  const skipped = skippedCards(game);
  return dealt.map((id) => (id === VILLAGER_ID ? (skipped.pop() ?? id) : id));
}

export function rematchOf(
  game: Game,
  { everyone, requiredRoleIds }: RematchChoices,
  collection: Collection,
  seed: number,
): Seating {
  const deck = { ...game.setup, roleIds: trueCards(game), requiredRoleIds };
  const full = { ...newSeating(deck, game.setup.mode, seed, playersOf(game)), rematch: true };
  const players = seated(game);
  const seats = full.seats.filter((_, at) => everyone || players[at]?.life !== 'left');
  const scan = { ...full.scan, returning: [...seats.keys()] };
  while (seats.length < MIN_PLAYERS) seats.push(EMPTY_SEAT);
  const own = collectionFor(full, collection);
  const roleIds = seats.length === full.seats.length ? full.roleIds : firstDeckFor(seats.length, full, own);
  return redeal({ ...full, seats, roleIds, scan }, seed);
}
