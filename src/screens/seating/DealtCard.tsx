import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap, Text } from '../../components/kit';
import { RoleIcon, showRole } from '../../components/roles';
import type { Role } from '../../data/types';
import { roleName, t } from '../../services/words';
import { space, TOUCH } from '../../theme';

/** One card of the Quick Play stack. */
export function DealtCard({ seat, role }: { seat: number; role: Role }): ReactElement {
  return (
    <Tap
      aria-label={t('seating.dealtCard', { number: seat + 1, role })}
      onPress={() => showRole(role)}
      style={styles.card}
    >
      <RoleIcon role={role} size={24} />
      <Text variant="strong" style={styles.words}>
        <Text variant="caption">{t('seating.cardNumber', { number: seat + 1 })}</Text>
        {`\n${roleName(role)}`}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: TOUCH + 3, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1, minWidth: 0, fontSize: 15, lineHeight: 19 },
});
