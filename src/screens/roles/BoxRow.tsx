import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckMark, Pill, Row, Tap, Text } from '../../components/kit';
import { RoleRow } from '../../components/roles';
import type { Role } from '../../data/types';
import type { BoxLimit } from '../../engine/deck';
import { UNLIMITED, useBox } from '../../stores/box';
import { colors, GUTTER, maxTextScale, space, TOUCH } from '../../theme';

interface Props {
  role: Role;
  onCount: (role: Role) => void;
}

function noteOn({ suggest, owned }: BoxLimit): string | undefined {
  if (owned === 0) return 'Not in the box';
  return suggest ? undefined : 'Never suggested';
}

export function BoxRow({ role, onCount }: Props): ReactElement {
  const limit = useBox((store) => store.box[role.id] ?? UNLIMITED);
  const update = useBox((store) => store.update);
  const owned = String(limit.owned ?? (role.maxCopies === 1 ? 1 : 'Any'));
  return (
    <RoleRow role={role} note={noteOn(limit)}>
      <Pill
        label={owned}
        aria-label={`${role.name} cards owned: ${owned}`}
        onPress={() => onCount(role)}
        style={styles.count}
      />
      <Tap
        role="checkbox"
        aria-label={`Suggest ${role.name}`}
        aria-checked={limit.suggest}
        onPress={() => update(role.id, { suggest: !limit.suggest })}
        style={styles.check}
      >
        <CheckMark checked={limit.suggest} />
      </Tap>
    </RoleRow>
  );
}

export function BoxHeading(): ReactElement {
  return (
    <Row aria-hidden gap={space.xs} style={styles.heading}>
      {['Cards', 'Suggest'].map((title) => (
        <Text
          key={title}
          variant="tiny"
          color={colors.cream}
          center
          maxFontSizeMultiplier={maxTextScale.title}
          style={styles.column}
        >
          {title}
        </Text>
      ))}
    </Row>
  );
}

const column = { minWidth: TOUCH } as const;

const styles = StyleSheet.create({
  column,
  count: { ...column, paddingHorizontal: space.sm },
  check: { ...column, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  heading: {
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
});
