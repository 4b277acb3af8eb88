import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEAM_NAMES } from '../../data/catalog';
import type { Role } from '../../data/types';
import { colors, fonts, space } from '../../theme';
import { Row, Tap, Text } from '../kit';
import type { TapProps } from '../kit/Tap';
import { RoleIcon } from './RoleIcon';
import { showRole } from './shownRole';

export const ROLE_ROW_HEIGHT = 52;

interface Props {
  role: Role;
  /** Shown from 2 up. */
  count?: number;
  /** At the right: a weight, or the balance that a swap would give. */
  detail?: string;
  /** Small, under the name. */
  note?: string;
  children?: ReactNode;
}

/** A role's icon and name as one target. What a tap does is the caller's to say. */
export function RoleLine(
  props: Props & Omit<TapProps, 'role' | 'children'> & { checked?: boolean },
): ReactElement {
  const { role, count = 1, detail, note, checked, children, ...tap } = props;
  const copies = count > 1 ? ` × ${count}` : '';
  return (
    <Tap
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={role.name + copies}
      aria-checked={checked}
      accessibilityHint={[TEAM_NAMES[role.team], detail, note].filter(Boolean).join('. ')}
      style={styles.line}
      {...tap}
    >
      <RoleIcon role={role} size={24} />
      <View style={styles.words}>
        <Text variant="strong">
          {role.name}
          {copies ? <Text style={styles.copies}>{copies}</Text> : null}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      {detail ? (
        <Text variant="strong" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {children}
    </Tap>
  );
}

/** A line that opens the role's guide sheet, followed by any controls. */
export function RoleRow({
  showDescription,
  children,
  ...line
}: Props & { showDescription?: boolean }): ReactElement {
  return (
    <Row gap={space.xs}>
      <RoleLine
        note={showDescription ? line.role.description : undefined}
        {...line}
        onPress={() => showRole(line.role)}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    minHeight: ROLE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  copies: { fontFamily: fonts.strong, color: colors.cream },
  detail: { maxWidth: '40%', textAlign: 'right' },
});
