import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../../components/kit';
import { ChipFilter, RoleSearch } from '../../components/roles';
import { ROLES } from '../../data/catalog';
import type { Role } from '../../data/types';
import { offeredRoles, PRINTED_SETS } from '../../engine/catalog';
import { inNameOrder, t } from '../../services/words';
import { useCollection } from '../../stores/collection';
import { RoleCollection } from './RoleCollection';

const OWNED = 'owned';
const CUSTOM = 'custom';

function rolesIn(setId: string | null, owned: readonly Role[]): readonly Role[] {
  const custom = owned.filter((role) => role.custom);
  if (setId === null) return [...custom, ...ROLES];
  if (setId === OWNED) return owned;
  return setId === CUSTOM ? custom : offeredRoles([setId], []);
}

export function RoleGuideScreen(): ReactElement {
  const { offered } = useCollection();
  const [setId, chooseSet] = useState<string | null>(null);
  const roles = useMemo(() => inNameOrder(rolesIn(setId, offered)), [setId, offered]);
  const owned = roles.filter((role) => offered.includes(role)).length;
  const sets = [
    { value: OWNED, label: t('roleScreens.mySets') },
    ...PRINTED_SETS.map((set) => ({ value: set.id, label: t(set.label) })),
    ...(offered.some((role) => role.custom) ? [{ value: CUSTOM, label: t('roleScreens.custom') }] : []),
  ];
  return (
    <Screen
      title={t('roleScreens.guide')}
      subtitle={t('roleScreens.guideCount', { count: roles.length, owned })}
      back
      scroll={false}
    >
      <RoleSearch
        roles={roles}
        filter={{
          chips: (
            <ChipFilter label={t('roleScreens.cardSet')} options={sets} value={setId} onChange={chooseSet} />
          ),
          value: setId,
          clear: () => chooseSet(null),
        }}
      >
        {(found, typed) => <RoleCollection roles={found} byTeam={!typed} />}
      </RoleSearch>
    </Screen>
  );
}
