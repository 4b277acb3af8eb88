// Who holds which card, and how the set-up's deck follows.
import { roleOf, VILLAGER_ID, type RoleIndex } from '../../data/catalog';
import { countOf, rankedBy, without } from '../lists';
import { heldCards, patchSeat } from '../seating/seats';
import type { Seating } from '../seating/types';
import type { Substitution } from './progress';

/** A dealt card. One that was picked with no card in view has no code. */
export interface ScannedCard {
  roleId: string;
  cardCode: string | null;
  /** The moderator chose the role, so the code is to be remembered once the card is accepted. */
  picked?: boolean;
}

export function unscannedRoles(seating: Seating): string[] {
  return without(seating.roleIds, heldCards(seating.seats));
}

export function hasRoomFor(roleId: string, roleIds: readonly string[], index: RoleIndex): boolean {
  return countOf(roleIds, roleId) < (index.get(roleId)?.maxCopies ?? 0);
}

function replaced(roleIds: readonly string[], leaving: string, coming: string): string[] {
  const place = roleIds.lastIndexOf(leaving);
  return roleIds.map((id, at) => (at === place ? coming : id));
}

/** The deck with its displaced cards back. A stray that left with a dropped player gives nothing back. */
function plannedDeck(seating: Seating, index: RoleIndex): string[] {
  const unscanned = unscannedRoles(seating);
  return seating.scan.substitutions
    .filter(({ stray }) => !unscanned.includes(stray))
    .reduceRight(
      (deck, { stray, displaced }) =>
        hasRoomFor(displaced, deck, index) ? replaced(deck, stray, displaced) : deck,
      seating.roleIds,
    );
}

/**
 * Gives a seat a card, or with null takes it away. Each held card that the planned deck lacks displaces another.
 * Which one wasn't dealt is known only at the end, so the likeliest goes, and the guess is made afresh each time.
 */
export function withCard(
  seating: Seating,
  seat: number,
  card: ScannedCard | null,
  index: RoleIndex,
): Seating {
  const dealt = patchSeat(seating, seat, { roleId: card?.roleId ?? null, cardCode: card?.cardCode ?? null });
  const held = heldCards(dealt.seats);
  const substitutions: Substitution[] = [];
  let roleIds = plannedDeck(seating, index);
  for (const stray of without(held, roleIds)) {
    const [displaced] = rankedBy(without(roleIds, held), (id) => [
      roleOf(index, id).team !== roleOf(index, stray).team,
      id !== VILLAGER_ID,
    ]);
    if (displaced === undefined) break;
    roleIds = replaced(roleIds, displaced, stray);
    substitutions.push({ stray, displaced });
  }
  return { ...dealt, roleIds, scan: { ...seating.scan, substitutions } };
}

/** Two seats' roles change places. Their codes go along, unless it is a code that was taught wrong. */
export function withCardsSwapped(seating: Seating, one: number, other: number, codesStay: boolean): Seating {
  const seats = seating.seats.map((player, seat) => {
    const giver = (seat === one || seat === other) && seating.seats[one + other - seat];
    return giver
      ? { ...player, roleId: giver.roleId, cardCode: (codesStay ? player : giver).cardCode }
      : player;
  });
  return { ...seating, seats };
}
