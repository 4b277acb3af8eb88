import type { ReactElement } from 'react';
import type { Role } from '../../data/types';
import { Sheet, Text } from '../kit';
import { RoleMedal } from './RoleIcon';
import { hideRole, useShownRole } from './shownRole';

/** Mounted once, at the root. */
export function RoleSheetHost(): ReactElement | null {
  const { role } = useShownRole();
  return role && <RoleSheet role={role} />;
}

function RoleSheet({ role }: { role: Role }): ReactElement {
  return (
    <Sheet title={role.name} leading={<RoleMedal role={role} />} onClose={hideRole}>
      <Text>{role.description}</Text>
    </Sheet>
  );
}
