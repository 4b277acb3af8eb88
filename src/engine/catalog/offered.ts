import { CARD_SETS, ROLES } from '../../data/catalog';
import type { Role } from '../../data/types';

/** The roles that a moderator can deal: those in their boxes, by name, and then their own. */
export function offeredRoles(ownedSetIds: readonly string[], customRoles: readonly Role[]): Role[] {
  const held = new Set(CARD_SETS.filter((set) => ownedSetIds.includes(set.id)).flatMap((set) => set.holds));
  return [...ROLES.filter((role) => role.setIds.some((id) => held.has(id))), ...customRoles];
}

/** The sets that roles belong to, without the boxes that only bundle others. */
export const PRINTED_SETS = CARD_SETS.filter((set) => set.holds.includes(set.id));
