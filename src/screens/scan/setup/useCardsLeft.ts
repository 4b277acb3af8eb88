import { useScreenfulFirst } from '../../../components/kit';
import type { Role } from '../../../data/types';
import { countCards } from '../../../engine/deck';
import { isPlain } from '../../../engine/deck/cards';
import { rankedBy } from '../../../engine/deck/ranking';
import { unscannedRoles } from '../../../engine/scan/scannedCards';
import type { Seating } from '../../../engine/seating/types';
import { roleName, t } from '../../../services/words';
import { useSetUpCollection } from '../../../stores/seating';

/** The commonest cards first, then by name, as that is what the moderator reads off a card. */
export function useCardsLeft(seating: Seating, screenful: number): { role: Role; label: string }[] {
  const byName = countCards(unscannedRoles(seating), useSetUpCollection().index).sort((a, b) =>
    roleName(a.role) < roleName(b.role) ? -1 : 1,
  );
  const cards = useScreenfulFirst(
    rankedBy(byName, ({ role }) => [!isPlain(role)]),
    screenful,
  );
  return cards.map(({ role, count }) => ({
    role,
    label: count > 1 ? t('scan.roleCopies', { role, count }) : roleName(role),
  }));
}
