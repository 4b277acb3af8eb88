import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../../components/kit';
import { nightOrder } from '../../../engine';
import { rolesOf } from '../../../engine/deck';
import { t } from '../../../services/words';
import { useRoleIndex } from '../../../stores/customRoles';

/** It stays with the call before it when a line breaks. */
const THEN = '\u00a0\u00a0›\u00a0 ';

export function NightOrder({ roleIds }: { roleIds: readonly string[] }): ReactElement | null {
  const index = useRoleIndex();
  const calls = useMemo(() => nightOrder(rolesOf(roleIds, index)), [roleIds, index]);
  const count = calls.length;
  if (count === 0) return null;
  const later = calls.filter((call) => !call.firstNightOnly).length;
  return (
    <Card>
      <Row wrap style={styles.heading}>
        <Text variant="eyebrow" role="heading" aria-level={2}>
          {t('decks.nightOrder')}
        </Text>
        <Text variant="caption" style={styles.count}>
          {later === count ? t('decks.callsANight', { count }) : t('decks.callsOnNightOne', { count, later })}
        </Text>
      </Row>
      <Text variant="label" style={styles.calls}>
        {calls
          .map(({ title, firstNightOnly }) =>
            t(firstNightOnly ? 'decks.firstNightCall' : 'decks.call', { title }),
          )
          .join(THEN)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  count: { flexShrink: 1 },
  calls: { fontSize: 15, lineHeight: 24 },
});
