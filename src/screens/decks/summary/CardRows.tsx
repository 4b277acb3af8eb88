import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, RowsCard, Text } from '../../../components/kit';
import { RoleRow } from '../../../components/roles';
import { countCards, signed, type CardCount } from '../../../engine/deck';
import type { DeckDraft } from '../../../stores/builder';
import { useRoleIndex } from '../../../stores/customRoles';
import { space } from '../../../theme';

interface Props {
  deck: DeckDraft;
  renderControls?: (card: CardCount) => ReactNode;
}

const ROWS_ABOVE_THE_FOLD = 9;

export function CardRows({ deck, renderControls }: Props): ReactElement {
  const cards = countCards(deck.roleIds, useRoleIndex());
  // A deck for 68 can have 40 rows. Those out of sight follow the first paint.
  const rows = useDeferredValue(Infinity, ROWS_ABOVE_THE_FOLD);
  return (
    <View role="group" aria-label="Cards">
      <RowsCard>
        {cards.slice(0, rows).map((card, order) => (
          <Appear key={card.role.id} order={order}>
            <RoleRow role={card.role} count={card.count} detail={signed(card.role.weight * card.count)}>
              {renderControls?.(card)}
            </RoleRow>
            {deck.showRoleInfo && (
              <Text variant="caption" style={styles.description}>
                {card.role.description}
              </Text>
            )}
          </Appear>
        ))}
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -space.sm, paddingLeft: 36, paddingBottom: space.md },
});
