import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TEAM_NAMES } from '../../data/catalog';
import { TEAMS, type Role, type Team } from '../../data/types';
import { searchRoles } from '../../engine/catalog';
import { GUTTER, space } from '../../theme';
import { Card, Divider, List, Pill, SearchBox, Text } from '../kit';
import { ChipFilter } from './ChipFilter';
import { ROLE_ROW_HEIGHT } from './RoleRow';

interface Props {
  roles: readonly Role[];
  renderRow: (role: Role) => ReactElement;
  rowHeight?: number;
  /** Column titles, which stay while the rows scroll. */
  heading?: ReactNode;
  /** A further filter, which the caller has already applied to `roles`. */
  filter?: { chips: ReactNode; value: string | null; clear: () => void };
}

/** A search box, team chips and the roles that pass both. It fills its parent and scrolls. */
export function RoleList({
  roles,
  renderRow,
  rowHeight = ROLE_ROW_HEIGHT,
  heading,
  filter,
}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const [team, setTeam] = useState<Team | null>(null);
  // Filters that are off give their room to the matches while the keyboard is up.
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const found = useMemo(
    () =>
      searchRoles(
        roles.filter((role) => team === null || role.team === team),
        query,
      ),
    [roles, team, query],
  );
  const teams = TEAMS.filter((each) => each === team || roles.some((role) => role.team === each));

  function showAll(): void {
    setQuery('');
    setTeam(null);
    filter?.clear();
  }

  return (
    <View style={styles.browser}>
      <SearchBox label="Search roles" value={query} onChangeText={setQuery} />
      {(!typing || filter?.value !== null) && filter?.chips}
      {(!typing || team !== null) && (
        <ChipFilter
          label="Team"
          options={teams.map((value) => ({ value, label: TEAM_NAMES[value] }))}
          value={team}
          onChange={setTeam}
        />
      )}
      {found.length === 0 ? (
        // At the top, so that it shows above the keyboard.
        <View style={styles.nothing}>
          <Text variant="heading" role="status" center>
            No role matches
          </Text>
          <Pill label="Show all roles" icon="filter-remove" onPress={showAll} />
        </View>
      ) : (
        <Card style={styles.card}>
          {heading}
          <List
            key={`${query}/${team}/${filter?.value}`}
            data={found}
            extraData={renderRow}
            keyExtractor={(role) => role.id}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            estimatedItemSize={rowHeight}
            drawDistance={rowHeight * 2}

            contentContainerStyle={styles.rows}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: space.sm, paddingBottom: space.md },
  nothing: { alignItems: 'center', gap: space.md, paddingTop: space.xxl },
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  rows: { paddingLeft: GUTTER, paddingRight: GUTTER },
});
