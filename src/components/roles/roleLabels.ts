import type { RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { boxStanding, countCards, type Collection } from '../../engine/deck';
import { phrase, type Argument } from '../../engine/messages';
import { cardName, t } from '../../services/words';

/** "Seer", or "Villager × 4"; in Spanish, "Vidente (Seer)". */
export function cardLabel(role: Role, count: number): string {
  return count > 1 ? t('roleScreens.copies', { role, count }) : cardName(role);
}

/** What My box has against this many copies of a role, if anything. */
export function boxNote(role: Role, copies: number, collection: Collection): string | undefined {
  const standing = boxStanding(role, copies, collection);
  if (standing === 'available') return undefined;
  if (standing === 'unwanted') return t('roleScreens.neverSuggested');
  const count = collection.box[role.id]?.owned;
  return count ? t('roleScreens.onlySoMany', { count }) : t('roleScreens.notInBox');
}

/** For a message, which reads it as "Werewolf × 2 and Seer". */
export function cardList(roleIds: readonly string[], index: RoleIndex): Argument {
  return countCards(roleIds, index).map(({ role, count }) =>
    count > 1 ? phrase('decks.copies', { role, count }) : role,
  );
}
