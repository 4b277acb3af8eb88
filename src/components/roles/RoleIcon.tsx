import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { Role } from '../../data/types';
import { teamColors } from '../../theme';
import { Icon } from '../kit';

interface Props {
  role: Pick<Role, 'icon' | 'team'>;
}

export function RoleIcon({
  role,
  ...look
}: Props & { size?: number; style?: StyleProp<TextStyle> }): ReactElement {
  return <Icon name={role.icon} color={teamColors[role.team]} {...look} />;
}
