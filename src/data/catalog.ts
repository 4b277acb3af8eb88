import cardSets from './cardSets.json';
import roles from './roles.json';
import type { CardSet, Role } from './types';

export const ROLES = roles as readonly Role[];
export const CARD_SETS = cardSets as readonly CardSet[];

export const MIN_PLAYERS = 5;
export const MAX_PLAYERS = 68;

/** The three cards that the rules of other cards are written around. */
export const VILLAGER_ID = 'villager';
export const WEREWOLF_ID = 'werewolf';
export const SEER_ID = 'seer';

export type RoleIndex = ReadonlyMap<string, Role>;

/** The bundled roles by id, followed by the moderator's own. */
export function indexRoles(customRoles: readonly Role[]): RoleIndex {
  return new Map([...ROLES, ...customRoles].map((role) => [role.id, role]));
}

export const BUNDLED_ROLES: RoleIndex = indexRoles([]);

export function roleOf(index: RoleIndex, id: string): Role {
  const role = index.get(id);
  if (!role) throw new Error(`Unknown role: ${id}`);
  return role;
}
