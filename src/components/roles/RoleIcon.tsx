import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { Role } from '../../data/types';
import { teamColors } from '../../theme';
import { Icon, Medal } from '../kit';

interface Props {
  role: Pick<Role, 'icon' | 'team'>;
}

export function RoleIcon({
  role,
  ...look
}: Props & { size?: number; style?: StyleProp<TextStyle> }): ReactElement {
  return <Icon name={role.icon} color={teamColors[role.team]} {...look} />;
}

/** The icon on a glowing disc, for the head of a page about one role. */
export function RoleMedal({ role }: Props): ReactElement {
  return <Medal icon={role.icon} color={teamColors[role.team]} size={52} />;
}
