import { BUNDLED_ROLES, roleOf, VILLAGER_ID, WEREWOLF_ID, type RoleIndex } from '../../data/catalog';
import type { CardCount, Deck, Role, RoleNeed, Team } from '../../data/types';
import { without } from '../lists';

const TEAM_ORDER: readonly Team[] = ['werewolf', 'vampire', 'neutral', 'village'];

function section(role: Role): number {
  if (role.id === WEREWOLF_ID) return -2;
  if (role.wolf) return -1;
  return role.id === VILLAGER_ID ? TEAM_ORDER.length : TEAM_ORDER.indexOf(role.team);
}

/** Wolves first and Villagers last; within a team, the strongest card first. */
function byDisplayOrder({ role: a }: CardCount, { role: b }: CardCount): number {
  return section(a) - section(b) || Math.abs(b.weight) - Math.abs(a.weight) || (a.name < b.name ? -1 : 1);
}

export function rolesOf(roleIds: readonly string[], index: RoleIndex): Role[] {
  return roleIds.map((id) => roleOf(index, id));
}

export function countCards(roleIds: readonly string[], index: RoleIndex): CardCount[] {
  const counts = new Map<string, number>();
  for (const id of roleIds) counts.set(id, (counts.get(id) ?? 0) + 1);
  return [...counts].map(([id, count]) => ({ role: roleOf(index, id), count })).sort(byDisplayOrder);
}

export function weightOf(cards: readonly Role[]): number {
  return cards.reduce((sum, role) => sum + role.weight, 0);
}

export function deckBalance(roleIds: readonly string[], index: RoleIndex): number {
  return weightOf(rolesOf(roleIds, index));
}

/** "+3", "0" or "−3". */
export function signed(weight: number): string {
  if (weight === 0) return '0';
  return weight > 0 ? `+${weight}` : `−${-weight}`;
}

export function isPlain(role: Role): boolean {
  return role.id === VILLAGER_ID || role.id === WEREWOLF_ID;
}

/** The card whose place this one takes in a deck. */
export function plainCardFor(role: Role): Role {
  return roleOf(BUNDLED_ROLES, role.wolf ? WEREWOLF_ID : VILLAGER_ID);
}

export function wolvesIn(cards: readonly Role[]): number {
  return cards.filter((role) => role.wolf).length;
}

export function vampiresIn(cards: readonly Role[]): number {
  return cards.filter((role) => role.team === 'vampire').length;
}

export function copiesIn(cards: readonly Role[], roleId: string): number {
  return cards.reduce((copies, role) => (role.id === roleId ? copies + 1 : copies), 0);
}

export function unmetNeeds(role: Role, cards: readonly Role[]): RoleNeed[] {
  return role.needs.filter(
    ({ roleId, count }) => (roleId === null ? wolvesIn(cards) : copiesIn(cards, roleId)) < count,
  );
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

export interface WolfRange {
  fewest: number;
  most: number;
}

/** The fewest and most wolves that the generator deals: about one in five, and never one death from a win. */
export function wolfRange(playerCount: number): WolfRange {
  const usual = Math.round(playerCount / 5);
  return { fewest: Math.max(1, usual - 1), most: Math.min(usual + 1, Math.floor(playerCount / 2) - 1) };
}

export function sameCards(some: readonly string[], others: readonly string[]): boolean {
  return some.length === others.length && without(some, others).length === 0;
}

/** The pins whose cards are in the deck. */
export function pinsIn({ requiredRoleIds, roleIds }: Pick<Deck, 'requiredRoleIds' | 'roleIds'>): string[] {
  return without(requiredRoleIds, without(requiredRoleIds, roleIds));
}
