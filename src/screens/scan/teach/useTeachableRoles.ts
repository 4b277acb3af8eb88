import { useMemo } from 'react';
import type { Role } from '../../../data/types';
import { inNameOrder } from '../../../services/words';
import { useCollection } from '../../../stores/collection';
import { useTaughtCards } from '../../../stores/taughtCards';

/** The roles on offer, then any other with a taught card, so that it can still be forgotten. */
export function useTeachableRoles(): Role[] {
  const { offered, index } = useCollection();
  const cards = useTaughtCards((store) => store.cards);
  return useMemo(
    () => [
      ...new Set([
        ...inNameOrder(offered),
        ...[...cards.values()].flatMap((roleId) => index.get(roleId) ?? []),
      ]),
    ],
    [offered, index, cards],
  );
}
