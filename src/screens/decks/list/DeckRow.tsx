import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Appear, Card, Icon, IconButton, Row, Tap, Text } from '../../../components/kit';
import type { Deck } from '../../../data/types';
import { deckBalance, signed } from '../../../engine/deck';
import { capitalized } from '../../../engine/wording';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRoleIndex } from '../../../stores/customRoles';
import { colors, radius, space } from '../../../theme';
import { confirmDelete } from '../confirmDelete';
import { deckFacts } from '../deckFacts';

export const DECK_ROW_HEIGHT = 86;

interface Props {
  deck: Deck;
  order: number;
}

export function DeckRow({ deck, order }: Props): ReactElement {
  const navigation = useAppNavigation();
  const balance = deckBalance(deck.roleIds, useRoleIndex());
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
        <Card style={styles.card}>
          <Tap
            aria-label={`${deck.name}, ${deckFacts(deck)}, ${signed(balance)} balance`}
            onPress={() => swiped.current || navigation.navigate('DeckDetail', { deckId: deck.id })}
            style={styles.opener}
          >
            <View style={styles.words}>
              <Text variant="heading">{deck.name}</Text>
              <Row wrap style={styles.facts}>
                <Text variant="caption">{deck.playerCount} players</Text>
                <Fact icon="timer-sand" text={capitalized(deck.length)} />
                <Fact icon="school" text={capitalized(deck.difficulty)} />
              </Row>
            </View>
            <BalanceBadge balance={balance} />
          </Tap>
          <IconButton
            bare
            icon="trash-can-outline"
            label={`Delete ${deck.name}`}
            onPress={() => swiped.current || askToDelete()}
          />
        </Card>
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
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: space.xs },
  opener: {
    flex: 1,
    // The name is read first, and the badge is seen first.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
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
  backdrop: {
    width: 80,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.redWash,
  },
});
