// The part of a deck that is settled before any card is drawn: its required cards and its number of wolves.
import { roleOf, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../../../data/catalog';
import type { Difficulty, GameLength, Role } from '../../../data/types';
import { copiesIn, requiredCards, rolesOf, weightOf, wolfRange, wolvesIn, type WolfRange } from '../cards';
import { copiesToSuggest, type Collection } from '../collection';
import type { DeckRequest } from '../request';
import type { Offer, Pool } from './pool';

/** The free slots of the wolves, or of everybody else, and the plain card that fills those left over. */
export interface Side {
  slots: number;
  plain: Role;
  plainSupply: number;
}

/** It settles all that a role can need, so any offers that fit it go together. */
export interface Outline {
  fixed: readonly Role[];
  wolves: number;
  pack: Side;
  rest: Side;
  /** With plain cards in every free slot. */
  balance: number;
  hasSeer: boolean;
  /** How many of the roles that others need it leaves out. */
  neededLeftOut: number;
  /** How far its wolves are from the preferred figure. Under 1 is preferred. */
  wolvesOff: number;
}

const LENGTH_LEAN: Record<GameLength, number> = { short: 0.6, medium: 0, long: -0.4 };
const DIFFICULTY_LEAN: Record<Difficulty, number> = { easy: -0.1, medium: 0, hard: 0 };
/** From this many players a single wolf makes a poor game: one lucky vote ends it. */
const TABLE_FOR_A_PACK = 9;

/** A figure such as 2.4, inside the range: both whole numbers beside it are preferred. */
function preferredWolves(
  { playerCount, length, difficulty }: DeckRequest,
  { fewest, most }: WolfRange,
): number {
  // Like the published decks: a little over one in five at a small table, a little under at a large one.
  const usual = Math.max(0.4 + playerCount / 5.81, fewest + 0.3);
  const figure = usual + LENGTH_LEAN[length] + DIFFICULTY_LEAN[difficulty];
  const low = Math.max(fewest, playerCount >= TABLE_FOR_A_PACK ? 2 : 1);
  const high = Math.max(fewest, Math.min(most, Math.floor(playerCount / 3)));
  return Math.min(Math.max(figure, low + 0.1), high - 0.1);
}

export function wolvesNeededBy(role: Role): number {
  return role.needs.find((need) => need.roleId === null)?.count ?? 0;
}

/** Required wolves count towards the usual range, and may exceed it. */
export function wolfRangeWith(required: readonly Role[], playerCount: number): WolfRange {
  const { fewest, most } = wolfRange(playerCount);
  const placed = wolvesIn(required);
  return { fewest: Math.max(fewest, placed, ...required.map(wolvesNeededBy)), most: Math.max(most, placed) };
}

/** Every legal deck fills one of these. */
export function outlinesFor(request: DeckRequest, { index, box }: Collection, pool: Pool): Outline[] {
  const required = requiredCards(request.requiredRoleIds, index);
  const range = wolfRangeWith(required, request.playerCount);
  const preferred = preferredWolves(request, range);
  let starts = [required];
  for (const needed of rolesOf(pool.neededIds, index)) {
    if (required.includes(needed) || copiesToSuggest(needed, box) === 0) continue;
    starts = [...starts.map((cards) => [...cards, needed]), ...starts];
  }

  const outlines: Outline[] = [];
  for (const fixed of starts) {
    const sidesOf = (plain: Role): ((slots: number) => Side) => {
      const plainSupply = Math.max(0, copiesToSuggest(plain, box) - copiesIn(fixed, plain.id));
      return (slots) => ({ slots, plain, plainSupply });
    };
    const packOf = sidesOf(roleOf(index, WEREWOLF_ID));
    const restOf = sidesOf(roleOf(index, VILLAGER_ID));
    const fixedWolves = wolvesIn(fixed);
    const fixedWeight = weightOf(fixed);
    const hasSeer = copiesIn(fixed, SEER_ID) > 0;
    const neededLeftOut = starts[0]!.length - fixed.length;
    for (let wolves = range.fewest; wolves <= range.most; wolves++) {
      const pack = packOf(wolves - fixedWolves);
      const rest = restOf(request.playerCount - fixed.length - pack.slots);
      if (rest.slots >= 0)
        outlines.push({
          fixed,
          wolves,
          pack,
          rest,
          balance: fixedWeight + pack.slots * pack.plain.weight + rest.slots * rest.plain.weight,
          hasSeer,
          neededLeftOut,
          wolvesOff: Math.abs(wolves - preferred),
        });
    }
  }
  return outlines;
}

export function fits({ role, copies, supply }: Offer, { fixed, wolves }: Outline): boolean {
  const total = copies + copiesIn(fixed, role.id);
  if (total > supply) return false;
  for (const { roleId, count } of role.needs) {
    const held = roleId === null ? wolves : roleId === role.id ? total : copiesIn(fixed, roleId);
    if (held < count) return false;
  }
  return true;
}

/** The outline with these offers in it, and plain cards in the slots that are left. */
export function filledWith({ fixed, pack, rest }: Outline, offers: readonly Offer[]): string[] {
  const roleIds = fixed.map((role) => role.id);
  for (const { slots, plain } of [pack, rest]) {
    const end = roleIds.length + slots;
    for (const { role, copies } of offers) {
      for (let copy = 0; role.wolf === plain.wolf && copy < copies; copy++) roleIds.push(role.id);
    }
    while (roleIds.length < end) roleIds.push(plain.id);
  }
  return roleIds;
}
