import { useScreenfulFirst } from '../../../components/kit';
import { cardLabel } from '../../../components/roles';
import type { Role } from '../../../data/types';
import { countCards, isPlain } from '../../../engine/deck';
import { rankedBy } from '../../../engine/lists';
import { unscannedRoles } from '../../../engine/scan';
import type { Seating } from '../../../engine/seating';
import { useSetUpCollection } from '../../../stores/seating';

/** The commonest cards first, then by printed name, as that is what the moderator reads off a card. */
export function useCardsLeft(seating: Seating, screenful: number): { role: Role; label: string }[] {
  const byName = countCards(unscannedRoles(seating), useSetUpCollection().index).sort((a, b) =>
    a.role.name < b.role.name ? -1 : 1,
  );
  const cards = useScreenfulFirst(
    rankedBy(byName, ({ role }) => [!isPlain(role)]),
    screenful,
  );
  return cards.map(({ role, count }) => ({
    role,
    label: cardLabel(role, count),
  }));
}
