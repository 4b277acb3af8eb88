import { MAX_PLAYERS, MIN_PLAYERS, type RoleIndex } from '../../data/catalog';
import { countCards, refitDeck, type Collection } from '../deck';
import { without } from '../deck/cards';
import type { SeatSetup } from '../game/record';
import { listOf } from '../wording';
import { redeal } from './deal';
import { EMPTY_SEAT, type Seating } from './types';

function deckFor(playerCount: number, { roleIds, firstRoleIds }: Seating, collection: Collection): string[] {
  // Starting from the first deck keeps the net change smallest, unless a scan has since swapped a card.
  const expected = refitDeck(firstRoleIds, roleIds.length, collection).roleIds;
  const swapped = without(roleIds, expected).length > 0;
  return refitDeck(swapped ? roleIds : firstRoleIds, playerCount, collection).roleIds;
}

function reseat(seating: Seating, players: SeatSetup[], collection: Collection, seed: number): Seating {
  if (players.length < MIN_PLAYERS || players.length > MAX_PLAYERS) return seating;
  const roleIds = deckFor(players.length, seating, collection);
  const changed = [...without(roleIds, seating.roleIds), ...without(seating.roleIds, roleIds)];
  const pulled = seating.pulled.filter((id) => !changed.includes(id));
  if (seating.mode !== 'scan')
    return redeal({ ...seating, roleIds, pulled, seats: players }, seating.mode, seed);

  // A scanned card stays with its holder for as long as the deck has it.
  let undealt = roleIds;
  const seats = players.map((seat) => {
    if (seat.roleId === null || !undealt.includes(seat.roleId))
      return { ...seat, roleId: null, cardCode: null };
    undealt = without(undealt, [seat.roleId]);
    return seat;
  });
  return { ...seating, roleIds, pulled, seats };
}

export function addPlayer(seating: Seating, name: string, collection: Collection, seed: number): Seating {
  return reseat(seating, [...seating.seats, { ...EMPTY_SEAT, name }], collection, seed);
}

export function dropPlayer(seating: Seating, seat: number, collection: Collection, seed: number): Seating {
  const staying = seating.seats.filter((_, at) => at !== seat);
  return reseat(seating, staying, collection, seed);
}

/** What to do to the real cards, now that players have come or gone; null when nothing. */
export function deckChange({ roleIds, firstRoleIds }: Seating, index: RoleIndex): string | null {
  if (roleIds.length === firstRoleIds.length) return null;
  const steps = {
    'Add to the deck': without(roleIds, firstRoleIds),
    'Take out of the deck': without(firstRoleIds, roleIds),
  };
  return Object.entries(steps)
    .filter(([, ids]) => ids.length > 0)
    .map(
      ([step, ids]) =>
        `${step}: ${listOf(countCards(ids, index).map(({ role, count }) => `${role.name} × ${count}`))}.`,
    )
    .join(' ');
}
