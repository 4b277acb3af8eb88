import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Role } from '../../data/types';
import { roleDescription, t } from '../../services/words';
import { colors, maxTextScale, radius, space } from '../../theme';
import { RoleCard } from '../cards';
import { Row, Tap, Text } from '../kit';
import type { TapProps } from '../kit/Tap';
import { cardLabel } from './roleLabels';
import { rolePage } from './RoleSheet';

export const ROLE_ROW_HEIGHT = 56;
const CARD_WIDTH = 33;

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

/** A role's card and name as one target. What a tap does is the caller's to say. */
export function RoleLine(
  props: Props & Omit<TapProps, 'role' | 'children'> & { checked?: boolean },
): ReactElement {
  const { role, count = 1, detail, note, checked, children, ...tap } = props;
  // Over its description a name grows as much as that does; elsewhere it shares a line with controls.
  const limit = note !== roleDescription(role) && { maxFontSizeMultiplier: maxTextScale.control };
  const label = cardLabel(role, count);
  return (
    <Row gap={10} style={[styles.line, tap.disabled && styles.disabled]}>
      {/* Laid over the line, so that a screen reader still reads the note and the detail as text. */}
      <Tap
        role={checked === undefined ? 'button' : 'checkbox'}
        aria-label={label}
        aria-checked={checked}
        accessibilityHint={t(`team.${role.team}`)}
        style={styles.target}
        pressedStyle={styles.pressed}
        {...tap}
      />
      <RoleCard role={role} width={CARD_WIDTH} style={note ? styles.besideName : undefined} />
      <Row wrap style={styles.words}>
        <Text aria-hidden variant="strong" {...limit} style={styles.name}>
          {label}
        </Text>
        {detail ? (
          <Text variant="strong" {...limit}>
            {detail}
          </Text>
        ) : null}
        {note ? (
          <Text variant="caption" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Row>
      {children}
    </Row>
  );
}

/** A line that opens the role's guide sheet, followed by any controls. */
export function RoleRow({
  showDescription,
  children,
  style,
  ...line
}: Props & { showDescription?: boolean; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Row gap={space.xs} style={style}>
      <RoleLine
        note={showDescription ? roleDescription(line.role) : undefined}
        {...line}
        onPress={() => rolePage.open(line.role)}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, minHeight: ROLE_ROW_HEIGHT, paddingVertical: 6 },
  target: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: -space.sm,
    right: -space.xs,
    zIndex: 1,
    borderRadius: radius.md,
  },
  pressed: { backgroundColor: colors.orangeWash },
  disabled: { opacity: 0.42 },
  besideName: { alignSelf: 'flex-start' },
  words: { flex: 1, minWidth: 0, rowGap: 0 },
  note: { width: '100%', marginTop: 2 },
  name: { flexGrow: 1, maxWidth: '100%' },
});
