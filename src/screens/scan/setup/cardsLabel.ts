import type { CardCount } from '../../../engine/deck';

export function cardsLabel({ role, count }: CardCount): string {
  return count > 1 ? `${role.name} × ${count}` : role.name;
}
