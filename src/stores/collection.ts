import { useMemo } from 'react';
import { offeredRoles } from '../engine/catalog';
import type { Collection } from '../engine/deck';
import { useBox } from './box';
import { useCustomRoles } from './customRoles';
import { useSettings } from './settings';

/** The cards that the moderator owns. It is the same object until they change. */
export function useCollection(): Collection {
  const ownedSetIds = useSettings((settings) => settings.ownedSetIds);
  const box = useBox((store) => store.box);
  const { roles, index } = useCustomRoles();
  return useMemo(
    () => ({ index, box, offered: offeredRoles(ownedSetIds, roles) }),
    [index, box, ownedSetIds, roles],
  );
}
