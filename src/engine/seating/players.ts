// How a set-up's deck follows the players who come and go.
import { refitDeck, startProblem, type Collection } from '../deck';
import { pinsIn } from '../deck/cards';
import { without } from '../lists';
import { heldCards } from './seats';
import type { Seating } from './types';

/** A role whose count has changed is no longer ticked on the pull list. */
export function withCards(seating: Seating, roleIds: string[]): Seating {
  const changed = [...without(roleIds, seating.roleIds), ...without(seating.roleIds, roleIds)];
  return { ...seating, roleIds, pulled: seating.pulled.filter((id) => !changed.includes(id)) };
}

/** The deck that the set-up received, fitted to this many players as if nothing had been dealt. */
export function firstDeckFor(playerCount: number, seating: Seating, collection: Collection): string[] {
  const { firstRoleIds, requiredRoleIds } = seating;
  return resize(firstRoleIds, playerCount, collection, [], requiredRoleIds);
}

/** Only adds cards or only takes them out, unless the game could not start with the result. */
function resize(
  roleIds: readonly string[],
  playerCount: number,
  collection: Collection,
  held: readonly string[],
  pinned: readonly string[],
): string[] {
  if (playerCount >= roleIds.length)
    return refitDeck(roleIds, playerCount, collection, { keep: roleIds }).roleIds;
  // These cards are on the table already, whatever My box says of them.
  const onTable = { index: collection.index, offered: [...collection.index.values()], box: {} };
  return refitDeck(roleIds, playerCount, onTable, { keep: held, pinned }).roleIds;
}

/** The deck for a table that has gained seats. Cards that left it come back before any other is added. */
export function grownDeck(seating: Seating, collection: Collection): string[] {
  const { roleIds, firstRoleIds, seats } = seating;
  const room = Math.max(0, Math.min(seats.length, firstRoleIds.length) - roleIds.length);
  const gone = without(firstDeckFor(roleIds.length + room, seating, collection), roleIds);
  const refilled = [...roleIds, ...without(gone, [seating.spareRoleId ?? '']).slice(0, room)];
  const start = startProblem(refilled, collection.index) === null ? refilled : roleIds;
  return resize(start, seats.length, collection, [], []);
}

/** The deck for a table that has lost a seat. The leaver's card goes with them, where it is known. */
export function shrunkDeck(seating: Seating, leaving: string | null, collection: Collection): string[] {
  const { roleIds, seats } = seating;
  const rest = without(roleIds, [leaving ?? '']);
  if (rest.length === seats.length && startProblem(rest, collection.index) === null) return rest;
  return resize(roleIds, seats.length, collection, leaving === null ? heldCards(seats) : [], pinsIn(seating));
}
