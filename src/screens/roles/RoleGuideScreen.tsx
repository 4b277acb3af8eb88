import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../../components/kit';
import { ChipFilter, RoleList, RoleRow } from '../../components/roles';
import { ROLES } from '../../data/catalog';
import type { Role } from '../../data/types';
import { offeredRoles, PRINTED_SETS } from '../../engine/catalog';
import { signed } from '../../engine/deck';
import { counted } from '../../engine/wording';
import { useCustomRoles } from '../../stores/customRoles';

const SET_CHIPS = PRINTED_SETS.map((set) => ({ value: set.id, label: set.name }));
const CUSTOM_CHIP = { value: 'custom', label: 'Custom' };
const DESCRIBED_ROW_HEIGHT = 88;

function guideRow(role: Role): ReactElement {
  return <RoleRow role={role} detail={signed(role.weight)} showDescription />;
}

function rolesIn(setId: string | null, customRoles: Role[]): Role[] {
  if (setId === null) return [...customRoles, ...ROLES];
  return setId === CUSTOM_CHIP.value ? customRoles : offeredRoles([setId], []);
}

export function RoleGuideScreen(): ReactElement {
  const customRoles = useCustomRoles((store) => store.roles);
  const [setId, chooseSet] = useState<string | null>(null);
  const roles = useMemo(() => rolesIn(setId, customRoles), [setId, customRoles]);
  const sets = customRoles.length > 0 ? [...SET_CHIPS, CUSTOM_CHIP] : SET_CHIPS;
  return (
    <Screen title="Role guide" subtitle={counted(roles.length, 'role', 'roles')} back scroll={false}>
      <RoleList
        roles={roles}
        renderRow={guideRow}
        rowHeight={DESCRIBED_ROW_HEIGHT}
        filter={{
          chips: <ChipFilter label="Card set" options={sets} value={setId} onChange={chooseSet} />,
          value: setId,
          clear: () => chooseSet(null),
        }}
      />
    </Screen>
  );
}
