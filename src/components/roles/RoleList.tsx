import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Role } from '../../data/types';
import { GUTTER, space } from '../../theme';
import { Card, Divider, List } from '../kit';
import { ROLE_ROW_HEIGHT } from './RoleRow';
import { RoleSearch } from './RoleSearch';

interface Props {
  roles: readonly Role[];
  renderRow: (role: Role) => ReactElement;
  /** Column titles, which stay while the rows scroll. */
  heading?: ReactNode;
}

/** Roles as rows, under a search. It fills its parent and scrolls. */
export function RoleList({ roles, renderRow, heading }: Props): ReactElement {
  return (
    <RoleSearch roles={roles}>
      {(found) => (
        <Card style={styles.card}>
          {heading}
          <List
            data={found}
            keyExtractor={(role) => role.id}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            estimatedItemSize={ROLE_ROW_HEIGHT}
            drawDistance={ROLE_ROW_HEIGHT * 2}
            contentContainerStyle={styles.rows}
          />
        </Card>
      )}
    </RoleSearch>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: space.md, padding: 0, overflow: 'hidden' },
  rows: { paddingLeft: GUTTER, paddingRight: GUTTER },
});
