import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckMark, Pill, Row, Tap, Text } from '../../components/kit';
import { boxNote, RoleRow } from '../../components/roles';
import type { Role } from '../../data/types';
import type { Collection } from '../../engine/deck';
import { t } from '../../services/words';
import { UNLIMITED, useBox } from '../../stores/box';
import { colors, GUTTER, maxTextScale, space, TOUCH } from '../../theme';

interface Props {
  role: Role;
  collection: Collection;
  onCount: (role: Role) => void;
}

export function BoxRow({ role, collection, onCount }: Props): ReactElement {
  const limit = useBox((store) => store.box[role.id] ?? UNLIMITED);
  const update = useBox((store) => store.update);
  const owned = String(limit.owned ?? (role.maxCopies === 1 ? 1 : t('roleScreens.anyNumber')));
  return (
    <RoleRow role={role} note={boxNote(role, 1, collection)}>
      <Pill
        label={owned}
        aria-label={t('roleScreens.cardsOwnedOf', { role, owned })}
        onPress={() => onCount(role)}
        style={styles.count}
      />
      <Tap
        role="checkbox"
        aria-label={t('roleScreens.suggestRole', { role })}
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
      {[t('roleScreens.cardsColumn'), t('roleScreens.suggestColumn')].map((title) => (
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
  check: {
    ...column,
    marginRight: -space.sm,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  heading: {
    justifyContent: 'flex-end',
    paddingRight: GUTTER - space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
});
