import type { CardCount } from '../../../engine/deck';

/** "Werewolf × 2, Seer", which wraps only between roles. */
export function cardList(cards: readonly CardCount[]): string {
  return cards
    .map(({ role, count }) => (count > 1 ? `${role.name}\u00a0×\u00a0${count}` : role.name))
    .join(', ');
}
