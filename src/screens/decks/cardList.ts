import type { RoleIndex } from '../../data/catalog';
import { countCards } from '../../engine/deck';
import { phrase, type Argument } from '../../engine/messages';

/** For a message, which reads it as "Werewolf × 2 and Seer". */
export function cardList(roleIds: readonly string[], index: RoleIndex): Argument {
  return countCards(roleIds, index).map(({ role, count }) =>
    count > 1 ? phrase('decks.copies', { role, count }) : role,
  );
}
