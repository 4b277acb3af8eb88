import type { ReactElement } from 'react';
import type { Role } from '../../data/types';
import { teamColors } from '../../theme';
import { Icon, Medal } from '../kit';

interface Props {
  role: Pick<Role, 'icon' | 'team'>;
}

export function RoleIcon({ role, size }: Props & { size?: number }): ReactElement {
  return <Icon name={role.icon} size={size} color={teamColors[role.team]} />;
}

/** The icon on a glowing disc, for the head of a page about one role. */
export function RoleMedal({ role }: Props): ReactElement {
  return <Medal icon={role.icon} color={teamColors[role.team]} size={52} />;
}
