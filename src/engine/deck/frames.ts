import { roleOf, VILLAGER_ID, WEREWOLF_ID, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { copiesIn, rolesOf, unmetNeeds, weightOf, wolvesIn } from './cards';
import { copiesToSuggest, type Box, type Collection } from './collection';
import type { Offer, Pool } from './pool';
import type { DeckRequest } from './request';
import { packCost, preferredWolves, wolfRange, type WolfRange } from './wolves';

/** The free slots of the wolves, or of everybody else, and the plain card that fills those left over. */
export interface Side {
  slots: number;
  plain: Role;
  plainSupply: number;
}

/** The outline of a legal deck. It settles all that a role can need, so any offers that fit it go together. */
export interface Frame {
  fixed: readonly Role[];
  wolves: number;
  pack: Side;
  rest: Side;
  hasPreferredWolves: boolean;
  /** What its number of wolves adds to a filling's cost. */
  cost: number;
}

/** A frame with its special cards chosen. The lower its cost, the better it plays. */
export interface Filling {
  frame: Frame;
  offers: readonly Offer[];
  balance: number;
  cost: number;
}

/** The required cards, and those that they need. */
export function requiredCards(requiredRoleIds: readonly string[], index: RoleIndex): Role[] {
  const cards = rolesOf(requiredRoleIds, index);
  for (const role of cards) {
    for (const { roleId, count } of unmetNeeds(role, cards)) {
      while (roleId !== null && copiesIn(cards, roleId) < count) cards.push(roleOf(index, roleId));
    }
  }
  return cards;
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

/** Every legal deck fills one of these frames. */
export function framesFor(request: DeckRequest, { index, box }: Collection, pool: Pool): Frame[] {
  const required = requiredCards(request.requiredRoleIds, index);
  const range = wolfRangeWith(required, request.playerCount);
  const preferred = preferredWolves(request, range);
  let starts = [required];
  for (const anchor of rolesOf(pool.anchorIds, index)) {
    if (required.includes(anchor) || copiesToSuggest(anchor, box) === 0) continue;
    starts = [...starts.map((cards) => [...cards, anchor]), ...starts];
  }

  const frames: Frame[] = [];
  for (const fixed of starts) {
    for (let wolves = range.fewest; wolves <= range.most; wolves++) {
      const pack = sideOf(wolves - wolvesIn(fixed), roleOf(index, WEREWOLF_ID), fixed, box);
      const rest = sideOf(
        request.playerCount - fixed.length - pack.slots,
        roleOf(index, VILLAGER_ID),
        fixed,
        box,
      );
      if (rest.slots < 0) continue;
      const hasPreferredWolves = Math.abs(wolves - preferred) < 1;
      frames.push({
        fixed,
        wolves,
        pack,
        rest,
        hasPreferredWolves,
        cost: packCost(wolves, preferred, request.playerCount),
      });
    }
  }
  return frames;
}

function sideOf(slots: number, plain: Role, fixed: readonly Role[], box: Box): Side {
  return { slots, plain, plainSupply: Math.max(0, copiesToSuggest(plain, box) - copiesIn(fixed, plain.id)) };
}

/** The slots that the box has no plain card for. */
export function specialsNeeded({ slots, plainSupply }: Side): number {
  return Math.max(0, slots - plainSupply);
}

export function fits({ role, copies, supply }: Offer, { fixed, wolves }: Frame): boolean {
  const total = copies + copiesIn(fixed, role.id);
  if (total > supply) return false;
  for (const { roleId, count } of role.needs) {
    const held = roleId === null ? wolves : roleId === role.id ? total : copiesIn(fixed, roleId);
    if (held < count) return false;
  }
  return true;
}

/** The balance of a frame filled with plain cards. */
export function plainBalance({ fixed, pack, rest }: Frame): number {
  return weightOf(fixed) + pack.slots * pack.plain.weight + rest.slots * rest.plain.weight;
}

export function roleIdsOf({ frame, offers }: Filling): string[] {
  const roleIds = frame.fixed.map((role) => role.id);
  for (const { slots, plain } of [frame.pack, frame.rest]) {
    const end = roleIds.length + slots;
    for (const { role, copies } of offers) {
      for (let copy = 0; role.wolf === plain.wolf && copy < copies; copy++) roleIds.push(role.id);
    }
    while (roleIds.length < end) roleIds.push(plain.id);
  }
  return roleIds;
}
