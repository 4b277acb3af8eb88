import { roleOf, type RoleIndex } from '../../data/catalog';
import type { Deck, Role } from '../../data/types';
import { deckBalance } from '../deck/cards';
import { startProblem } from '../deck/startProblem';

/** What an edit of a custom role does to a saved deck that holds it. */
export interface DeckEffect {
  deck: Deck;
  balanceBefore: number;
  balanceAfter: number;
  /** The deck could no longer start, as when its only wolf stops being one, so it keeps the role as it was. */
  keepsOldRole: boolean;
}

function rulesOf({ team, wolf, weight, custom }: Role): string {
  return [team, wolf, weight, custom?.power, custom?.wakes].join();
}

export function decksHolding(roleId: string, decks: readonly Deck[]): Deck[] {
  return decks.filter(({ roleIds }) => roleIds.includes(roleId));
}

/** A new name, emblem or wording changes no deck. `index` holds the role as it was. */
export function decksChangedBy(edited: Role, decks: readonly Deck[], index: RoleIndex): DeckEffect[] {
  const holders = decksHolding(edited.id, decks);
  if (holders.length === 0 || rulesOf(roleOf(index, edited.id)) === rulesOf(edited)) return [];
  const editedIndex = new Map(index).set(edited.id, edited);
  return holders.map((deck) => ({
    deck,
    balanceBefore: deckBalance(deck.roleIds, index),
    balanceAfter: deckBalance(deck.roleIds, editedIndex),
    keepsOldRole: !startProblem(deck.roleIds, index) && startProblem(deck.roleIds, editedIndex) !== null,
  }));
}

export function withRoleReplaced(deck: Deck, oldId: string, newId: string): Deck {
  return { ...withoutPin(deck, oldId), roleIds: deck.roleIds.map((id) => (id === oldId ? newId : id)) };
}

export function withoutPin(deck: Deck, roleId: string): Deck {
  return { ...deck, requiredRoleIds: deck.requiredRoleIds.filter((id) => id !== roleId) };
}
