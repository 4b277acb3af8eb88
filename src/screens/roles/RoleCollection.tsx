import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, cardShape } from '../../components/cards';
import { List, Row, Text, useSize } from '../../components/kit';
import { readableSpread, RoleCardButton, rolePage } from '../../components/roles';
import type { Role, Team } from '../../data/types';
import { inRowsOf } from '../../engine/lists';
import { t } from '../../services/words';
import { space, teamColors } from '../../theme';

interface Props {
  roles: readonly Role[];
  byTeam: boolean;
}

interface CardRow {
  roles: Role[];
  /** On the first row of a team. */
  heading?: { team: Team; count: number };
}

const TEAM_ORDER: readonly Team[] = ['werewolf', 'village', 'neutral', 'vampire'];

function rowsOf(roles: readonly Role[], columns: number): CardRow[] {
  return inRowsOf(columns, roles).map((row) => ({ roles: row }));
}

function teamRowsOf(roles: readonly Role[], columns: number): CardRow[] {
  return TEAM_ORDER.flatMap((team) => {
    const members = roles.filter((role) => role.team === team);
    const heading = { team, count: members.length };
    return rowsOf(members, columns).map((row, place) => (place === 0 ? { ...row, heading } : row));
  });
}

/** Roles as a wall of cards. It fills its parent, and draws only the rows in view. */
export function RoleCollection(props: Props): ReactElement {
  const [size, measured] = useSize();
  return (
    <View {...measured} style={styles.wall}>
      {size && <Rows {...props} {...readableSpread(size.width)} />}
    </View>
  );
}

function Rows({ roles, byTeam, columns, width }: Props & { columns: number; width: number }): ReactElement {
  const rows = useMemo(() => (byTeam ? teamRowsOf : rowsOf)(roles, columns), [roles, byTeam, columns]);
  return (
    <List
      key={width}
      data={rows}
      keyExtractor={(row) => row.roles[0]!.id}
      renderItem={({ item }) => <Cards {...item} width={width} />}
      estimatedItemSize={cardShape(width).height + CARD_GAP}
      // A browser's scroll bar would take its room from the last column.
      showsVerticalScrollIndicator={false}
    />
  );
}

function Cards({ roles, heading, width }: CardRow & { width: number }): ReactElement {
  return (
    <Row wrap gap={CARD_GAP} style={styles.row}>
      {heading && (
        <Text
          variant="eyebrow"
          role="heading"
          aria-level={2}
          color={teamColors[heading.team]}
          style={styles.heading}
        >
          {t('roleScreens.teamCount', { team: t(`team.${heading.team}`), count: heading.count })}
        </Text>
      )}
      {roles.map((role, column) => (
        <RoleCardButton key={column} role={role} width={width} onPress={() => rolePage.open(role)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1 },
  row: { paddingBottom: CARD_GAP },
  heading: { width: '100%', paddingTop: space.sm, paddingHorizontal: space.xs },
});
