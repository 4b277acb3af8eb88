import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, Icon, Row, Text } from '../../../components/kit';
import { SwipeToDelete } from '../../../components/swipe/SwipeToDelete';
import type { Deck } from '../../../data/types';
import { deckBalance, signed } from '../../../engine/deck';
import { capitalized } from '../../../engine/wording';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRoleIndex } from '../../../stores/customRoles';
import { colors, radius, space } from '../../../theme';
import { confirmDelete } from '../confirmDelete';

export const DECK_ROW_HEIGHT = 86;

interface Props {
  deck: Deck;
  order: number;
}

export function DeckRow({ deck, order }: Props): ReactElement {
  const navigation = useAppNavigation();
  const balance = deckBalance(deck.roleIds, useRoleIndex());
  const length = capitalized(deck.length);
  const difficulty = capitalized(deck.difficulty);
  const askToDelete = (): Promise<void> => confirmDelete(deck);

  return (
    <Appear order={order} style={styles.row}>
      <SwipeToDelete
        label={`${deck.name}, ${deck.playerCount} players · ${length} · ${difficulty}, ${signed(balance)} balance`}
        onOpen={() => navigation.navigate('DeckDetail', { deckId: deck.id })}
        onDelete={askToDelete}
      >
        <BalanceBadge balance={balance} />
        <View style={styles.words}>
          <Text variant="heading">{deck.name}</Text>
          <Row wrap style={styles.facts}>
            <Text variant="caption">{deck.playerCount} players</Text>
            <Fact icon="timer-sand" text={length} />
            <Fact icon="speedometer" text={difficulty} />
          </Row>
        </View>
      </SwipeToDelete>
    </Appear>
  );
}

function Fact({ icon, text }: { icon: string; text: string }): ReactElement {
  return (
    <Row gap={3}>
      <Icon name={icon} size={14} color={colors.muted} />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

function BalanceBadge({ balance }: { balance: number }): ReactElement {
  const favored = balance > 0 ? colors.teal : colors.red;
  const color = balance === 0 ? colors.cream : favored;
  return (
    <View style={[styles.badge, { borderColor: color }]}>
      <Icon name="scale-balance" size={14} color={color} />
      <Text variant="heading" color={color}>
        {signed(balance)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  words: { flex: 1 },
  facts: { rowGap: 0 },
  badge: {
    minWidth: 46,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
});
