import type { RoleIndex } from '../../data/catalog';
import type { Deck, Role } from '../../data/types';
import { startProblem } from '../deck/startProblem';

/** The decks that can start today and could not with this edit, as when their only wolf stops being one. */
export function decksStoppedBy(edited: Role, decks: readonly Deck[], index: RoleIndex): Deck[] {
  const editedIndex = new Map(index).set(edited.id, edited);
  return decks.filter(
    ({ roleIds }) =>
      roleIds.includes(edited.id) &&
      startProblem(roleIds, index) === null &&
      startProblem(roleIds, editedIndex) !== null,
  );
}

export function withRoleReplaced(deck: Deck, oldId: string, newId: string): Deck {
  const replace = (id: string): string => (id === oldId ? newId : id);
  return { ...deck, roleIds: deck.roleIds.map(replace), requiredRoleIds: deck.requiredRoleIds.map(replace) };
}
