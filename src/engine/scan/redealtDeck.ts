import type { RoleIndex } from '../../data/catalog';
import type { Deck } from '../../data/types';
import { deckBalance, without } from '../deck/cards';

/**
 * A saved deck after the table's cards have changed from `before` to `after`. Null when the table wasn't playing
 * it as saved, as after a player joined.
 */
export function redealtDeck(
  deck: Deck,
  before: readonly string[],
  after: string[],
  index: RoleIndex,
): Deck | null {
  if (deck.roleIds.length !== before.length || without(deck.roleIds, before).length > 0) return null;
  const requiredRoleIds = without(deck.requiredRoleIds, without(deck.requiredRoleIds, after));
  return { ...deck, roleIds: after, requiredRoleIds, balance: deckBalance(after, index) };
}
