import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Role } from '../../data/types';
import { t } from '../../services/words';
import { colors, space } from '../../theme';
import { CheckMark, Icon, IconButton, Row, Text } from '../kit';
import { RoleList } from './RoleList';
import { RoleLine } from './RoleRow';
import { showRole } from './RoleSheet';

interface PickOne {
  onPick: (role: Role) => void;
  selectedId?: string | null;
}

interface PickMany {
  counts: Readonly<Record<string, number | undefined>>;
  onCount: (role: Role, count: number) => void;
  /** The most copies that may be picked; by default, what one deck may hold. */
  maxOf?: (role: Role) => number;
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
}

export function RolePicker({ roles, detailOf, noteOf, ...pick }: Props): ReactElement {
  function renderRow(role: Role): ReactElement {
    const row = { role, detail: detailOf?.(role), note: noteOf?.(role) };
    return 'onPick' in pick ? <ChoiceRow {...row} {...pick} /> : <CountedRow {...row} {...pick} />;
  }
  return <RoleList roles={roles} renderRow={renderRow} />;
}

function ChoiceRow({ role, detail, note, selectedId, onPick }: RowProps & PickOne): ReactElement {
  return (
    <Row gap={space.xs}>
      <RoleLine role={role} detail={detail} note={note} onPress={() => onPick(role)}>
        {role.id === selectedId && <Icon name="check-bold" color={colors.orange} />}
      </RoleLine>
      <AboutButton role={role} />
    </Row>
  );
}

function CountedRow({ role, detail, note, counts, onCount, maxOf }: RowProps & PickMany): ReactElement {
  const count = counts[role.id] ?? 0;
  const most = maxOf?.(role) ?? role.maxCopies;
  const picked = count > 0;
  return (
    <>
      <Row gap={space.xs}>
        <RoleLine
          role={role}
          detail={detail}
          note={note}
          checked={picked}
          disabled={!picked && most < 1}
          onPress={() => onCount(role, picked ? 0 : 1)}
        >
          <CheckMark checked={picked} />
        </RoleLine>
        <AboutButton role={role} />
      </Row>
      {picked && Math.max(most, count) > 1 && (
        <Row style={styles.copies}>
          <Text variant="caption" style={styles.fill}>
            {t('roleScreens.howMany')}
          </Text>
          <IconButton
            repeats
            icon="minus"
            label={t('roleScreens.oneFewer', { role })}
            onPress={() => onCount(role, count - 1)}
          />
          <Text variant="heading" center aria-live="polite" style={styles.count}>
            {count}
          </Text>
          <IconButton
            repeats
            icon="plus"
            label={t('roleScreens.oneMore', { role })}
            disabled={count >= most}
            onPress={() => onCount(role, count + 1)}
          />
        </Row>
      )}
    </>
  );
}

function AboutButton({ role }: { role: Role }): ReactElement {
  return (
    <IconButton
      bare
      icon="information-outline"
      label={t('roleScreens.about', { role })}
      onPress={() => showRole(role)}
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
