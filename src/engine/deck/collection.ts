import type { RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';

/** What "My box" says of one role. A null `owned` means as many cards as it takes. */
export interface BoxLimit {
  suggest: boolean;
  owned: number | null;
}

/** By role id. A role that is left out has no limit. */
export type Box = Readonly<Record<string, BoxLimit | undefined>>;

/** The cards that a moderator can build from. */
export interface Collection {
  index: RoleIndex;
  /** The roles of the owned sets, and the moderator's own. */
  offered: readonly Role[];
  box: Box;
}

export function copiesOwned(role: Role, box: Box): number {
  return Math.min(role.maxCopies, box[role.id]?.owned ?? Infinity);
}

export function copiesToSuggest(role: Role, box: Box): number {
  return box[role.id]?.suggest === false ? 0 : copiesOwned(role, box);
}

/** Allies, solo roles and vampires: they fill a free slot only when asked for. */
export function isWildCard(role: Role): boolean {
  return role.team !== (role.wolf ? 'werewolf' : 'village');
}
