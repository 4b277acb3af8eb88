// A set-up's own copy of its deck: its custom roles, its pins and its spare card.
import { indexRoles, roleOf, ROLES } from '../../data/catalog';
import type { Role } from '../../data/types';
import { drawSpareCard } from '../briefing';
import { copiesIn, countCards, rolesOf, type Collection } from '../deck';
import { copiesOwned, copiesToSuggest, withoutBox } from '../deck/collection';
import { without } from '../lists';
import { phrase, type Phrase } from '../messages/phrase';
import { seededRandom } from '../random';
import type { Seating } from './types';

interface SpareCard {
  card: Role;
  /** The role whose true card it is. */
  heldFor: Role;
}

/** The cards that a set-up can draw on, with its copies in the place of custom roles that may have changed since. */
export function collectionFor(
  { mode, customRoles: copies }: Pick<Seating, 'mode' | 'customRoles'>,
  owned: Collection,
): Collection {
  const collection = mode === 'noCards' ? withoutBox(owned) : owned;
  if (copies.length === 0) return collection;
  const index = new Map([...collection.index, ...copies.map((role) => [role.id, role] as const)]);
  return { ...collection, index, offered: collection.offered.map(({ id }) => roleOf(index, id)) };
}

/** Null unless the deck needs a card set aside. */
export function spareCardOf(
  deck: Pick<Seating, 'roleIds' | 'customRoles' | 'spareRoleId'>,
): SpareCard | null {
  if (deck.spareRoleId === null) return null;
  const index = indexRoles(deck.customRoles);
  const heldFor = rolesOf(deck.roleIds, index).find((role) => drawSpareCard([role], ROLES, () => 0) !== null);
  return heldFor ? { card: roleOf(index, deck.spareRoleId), heldFor } : null;
}

/** The spare card is on the table, so the box has one copy fewer to give. */
export function withoutSpareCard(collection: Collection, { spareRoleId }: Seating): Collection {
  if (spareRoleId === null) return collection;
  const { index, box } = collection;
  const owned = Math.max(0, copiesOwned(roleOf(index, spareRoleId), box) - 1);
  return { ...collection, box: { ...box, [spareRoleId]: { suggest: true, ...box[spareRoleId], owned } } };
}

function spareRoleIdOf(
  { roleIds, spareRoleId, seed }: Seating,
  { index, offered, box }: Collection,
): string | null {
  const deck = rolesOf(roleIds, index);
  if (spareRoleId !== null && copiesIn(deck, spareRoleId) < roleOf(index, spareRoleId).maxCopies)
    return spareRoleId;
  const inBox = offered.filter((role) => copiesIn(deck, role.id) < copiesToSuggest(role, box));
  return drawSpareCard(deck, inBox, seededRandom(seed));
}

/** Copies in any custom role that is new to the set-up, and draws a spare card if it needs one and has none. */
export function completeDeck(seating: Seating, collection: Collection): Seating {
  const own = collectionFor(seating, collection);
  const named = new Set([...seating.roleIds, ...seating.firstRoleIds]);
  const uncopied = rolesOf([...named], own.index).filter(
    (role) => role.custom && !seating.customRoles.includes(role),
  );
  const customRoles = uncopied.length > 0 ? [...seating.customRoles, ...uncopied] : seating.customRoles;
  const spareRoleId = spareRoleIdOf(seating, own);
  if (customRoles === seating.customRoles && spareRoleId === seating.spareRoleId) return seating;
  return { ...seating, customRoles, spareRoleId };
}

/** "Villager × 2", for each role among these cards. */
function cardCounts(roleIds: readonly string[], customRoles: readonly Role[]): Phrase[] {
  return countCards(roleIds, indexRoles(customRoles)).map((cards) => phrase('seating.cardCount', cards));
}

/** What to do to the real cards, now that players have come or gone. */
export function deckChanges({ roleIds, firstRoleIds, customRoles, mode }: Seating): Phrase[] {
  // A card that a scan swapped in is on the table already.
  if (mode === 'scan' && roleIds.length === firstRoleIds.length) return [];
  const steps = [
    ['seating.addCards', without(roleIds, firstRoleIds)],
    ['seating.takeOutCards', without(firstRoleIds, roleIds)],
  ] as const;
  return steps.flatMap(([key, ids]) =>
    ids.length > 0 ? phrase(key, { cards: cardCounts(ids, customRoles) }) : [],
  );
}
