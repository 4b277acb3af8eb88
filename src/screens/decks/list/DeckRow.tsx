import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Appear, Icon, ItemCard, Row, Text } from '../../../components/kit';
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
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse that lets go of a swipe also clicks what it began on.
  const swiped = useRef(false);

  async function askToDelete(): Promise<void> {
    await confirmDelete(deck);
    swipeable.current?.close();
  }

  return (
    <Appear order={order} style={styles.row}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={() => <DeleteBackdrop />}
        onSwipeableOpenStartDrag={() => (swiped.current = true)}
        onSwipeableClose={() => (swiped.current = false)}
        onSwipeableWillOpen={askToDelete}
      >
        <ItemCard
          title={deck.name}
          summary={`${deck.playerCount} players · ${length} · ${difficulty}, ${signed(balance)} balance`}
          badge={<BalanceBadge balance={balance} />}
          deleteLabel={`Delete ${deck.name}`}
          onOpen={() => swiped.current || navigation.navigate('DeckDetail', { deckId: deck.id })}
          onDelete={() => swiped.current || askToDelete()}
        >
          <Row wrap style={styles.facts}>
            <Text variant="caption">{deck.playerCount} players</Text>
            <Fact icon="timer-sand" text={length} />
            <Fact icon="speedometer" text={difficulty} />
          </Row>
        </ItemCard>
      </Swipeable>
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

function DeleteBackdrop(): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Icon name="trash-can" size={28} color={colors.red} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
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
  backdrop: {
    width: 80,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.redWash,
  },
});
