import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RoleCard } from '../../../components/cards';
import { Icon, Row } from '../../../components/kit';
import { countCards } from '../../../engine/deck';
import { useRoleIndex } from '../../../stores/customRoles';
import { colors } from '../../../theme';

const CARD_WIDTH = 32;
/** As many as fit across the smallest phone. */
const PLACES = 7;

/** A deck at a glance: a small card for each of its first roles. */
export function CardStrip({ roleIds }: { roleIds: readonly string[] }): ReactElement {
  const cards = countCards(roleIds, useRoleIndex());
  const shown = cards.length > PLACES ? cards.slice(0, PLACES - 1) : cards;
  return (
    <Row aria-hidden gap={6}>
      {shown.map(({ role, count }) => (
        <RoleCard key={role.id} role={role} width={CARD_WIDTH} style={count > 1 && styles.stack} />
      ))}
      {shown !== cards && <Icon name="dots-horizontal" color={colors.muted} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: { boxShadow: `3px 3px 0 -1px ${colors.well}, 3px 3px 0 0 ${colors.brass}` },
});
