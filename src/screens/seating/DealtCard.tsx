import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap, Text } from '../../components/kit';
import { RoleIcon, showRole } from '../../components/roles';
import type { Role } from '../../data/types';
import { space, TOUCH } from '../../theme';

/** One card of the Quick Play stack. */
export function DealtCard({ seat, role }: { seat: number; role: Role }): ReactElement {
  return (
    <Tap aria-label={`Card ${seat + 1}: ${role.name}`} onPress={() => showRole(role)} style={styles.card}>
      <RoleIcon role={role} size={24} />
      <Text variant="strong" style={styles.words}>
        <Text variant="caption">Card {seat + 1}:</Text>
        {`\n${role.name}`}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: TOUCH + 3, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1, minWidth: 0, fontSize: 15, lineHeight: 19 },
});
