import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CardCount, Role } from '../../data/types';
import { t } from '../../services/words';
import { colors, space } from '../../theme';
import { CheckMark, Icon, IconButton, Row, Text, useLatestHandler } from '../kit';
import { RoleList } from './RoleList';
import { RoleLine } from './RoleRow';
import { rolePage } from './RoleSheet';

interface PickOne {
  onPick: (role: Role) => void;
  selectedId?: string | null;
}

interface PickMany {
  counts: Readonly<Record<string, number | undefined>>;
  onCount: (role: Role, count: number) => void;
}

type Props = (PickOne | PickMany) & {
  /** In the order to show them. */
  roles: readonly Role[];
  detailOf?: (role: Role) => string | undefined;
  noteOf?: (role: Role) => string | undefined;
};

interface RowProps {
  role: Role;
  detail: string | undefined;
  note: string | undefined;
  onChange: (picked: CardCount) => void;
}

export function RolePicker({ roles, detailOf, noteOf, ...pick }: Props): ReactElement {
  const onChange = useLatestHandler(({ role, count }: CardCount) =>
    'onPick' in pick ? pick.onPick(role) : pick.onCount(role, count),
  );

  function renderRow(role: Role): ReactElement {
    const row = { role, detail: detailOf?.(role), note: noteOf?.(role), onChange };
    return 'onPick' in pick ? (
      <ChoiceRow {...row} selected={role.id === pick.selectedId} />
    ) : (
      <CountedRow {...row} count={pick.counts[role.id] ?? 0} />
    );
  }

  return <RoleList roles={roles} renderRow={renderRow} />;
}

const ChoiceRow = memo(function ChoiceRow({
  selected,
  onChange,
  ...line
}: RowProps & { selected: boolean }): ReactElement {
  const { role } = line;
  return (
    <Row gap={space.xs}>
      <RoleLine {...line} onPress={() => onChange({ role, count: 1 })}>
        {selected && <Icon name="check-bold" color={colors.orange} />}
      </RoleLine>
      <AboutButton role={role} />
    </Row>
  );
});

const CountedRow = memo(function CountedRow({
  count,
  onChange,
  ...line
}: RowProps & { count: number }): ReactElement {
  const { role } = line;
  const picked = count > 0;
  return (
    <>
      <Row gap={space.xs}>
        <RoleLine
          {...line}
          checked={picked}
          disabled={!picked && role.maxCopies < 1}
          onPress={() => onChange({ role, count: picked ? 0 : 1 })}
        >
          <CheckMark checked={picked} />
        </RoleLine>
        <AboutButton role={role} />
      </Row>
      {picked && Math.max(role.maxCopies, count) > 1 && (
        <Row style={styles.copies}>
          <Text variant="caption" style={styles.fill}>
            {t('roleScreens.howMany')}
          </Text>
          <IconButton
            repeats
            icon="minus"
            label={t('roleScreens.oneFewer', { role })}
            onPress={() => onChange({ role, count: count - 1 })}
          />
          <Text variant="heading" center aria-live="polite" style={styles.count}>
            {count}
          </Text>
          <IconButton
            repeats
            icon="plus"
            label={t('roleScreens.oneMore', { role })}
            disabled={count >= role.maxCopies}
            onPress={() => onChange({ role, count: count + 1 })}
          />
        </Row>
      )}
    </>
  );
});

function AboutButton({ role }: { role: Role }): ReactElement {
  return (
    <IconButton
      bare
      icon="information-outline"
      label={t('roleScreens.about', { role })}
      onPress={() => rolePage.open(role)}
      style={styles.about}
    />
  );
}

const styles = StyleSheet.create({
  about: { marginRight: -space.sm },
  copies: { paddingLeft: 36, paddingBottom: space.sm },
  fill: { flex: 1 },
  count: { minWidth: 32 },
});
