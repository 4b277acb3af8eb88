import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../data/types';
import { colors, goldRim, radius, teamColors } from '../../theme';
import { Icon } from '../kit';

interface Props {
  role: Pick<Role, 'icon' | 'team'>;
}

export function RoleIcon({ role, size }: Props & { size?: number }): ReactElement {
  return <Icon name={role.icon} size={size} color={teamColors[role.team]} />;
}

/** The icon on a glowing disc, for the head of a page about one role. */
export function RoleMedal({ role }: Props): ReactElement {
  return (
    <View style={[styles.medal, { boxShadow: `0 0 18px ${teamColors[role.team]}55` }]}>
      <RoleIcon role={role} size={30} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    ...goldRim,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
});
