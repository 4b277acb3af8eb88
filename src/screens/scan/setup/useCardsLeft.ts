import { useScreenfulFirst } from '../../../components/kit';
import type { Role } from '../../../data/types';
import { countCards } from '../../../engine/deck';
import { isPlain } from '../../../engine/deck/cards';
import { rankedBy } from '../../../engine/deck/ranking';
import { unscannedRoles } from '../../../engine/scan/verdict';
import type { Seating } from '../../../engine/seating/types';
import { useRoleIndex } from '../../../stores/customRoles';

/** The commonest cards first, then by name, as that is what the moderator reads off a card. */
export function useCardsLeft(seating: Seating, screenful: number): { role: Role; label: string }[] {
  const byName = countCards(unscannedRoles(seating), useRoleIndex()).sort((a, b) =>
    a.role.name < b.role.name ? -1 : 1,
  );
  const cards = useScreenfulFirst(
    rankedBy(byName, ({ role }) => [!isPlain(role)]),
    screenful,
  );
  return cards.map(({ role, count }) => ({ role, label: count > 1 ? `${role.name} × ${count}` : role.name }));
}
