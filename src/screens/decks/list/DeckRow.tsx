import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, Icon, Row, SwipeToDelete, Text } from '../../../components/kit';
import type { Deck } from '../../../data/types';
import { deckBalance, signed } from '../../../engine/deck';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { useRoleIndex } from '../../../stores/customRoles';
import { colors, space } from '../../../theme';
import { confirmDelete } from '../questions';
import { BalanceBadge } from '../summary/BalanceBadge';
import { CardStrip } from '../summary/CardStrip';

export const DECK_ROW_HEIGHT = 127;

interface Props {
  deck: Deck;
  order: number;
}

export function DeckRow({ deck, order }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { name, playerCount: players } = deck;
  const balance = deckBalance(deck.roleIds, useRoleIndex());
  const length = t(`decks.length.${deck.length}`);
  const difficulty = t(`decks.difficulty.${deck.difficulty}`);

  return (
    <Appear order={order} style={styles.row}>
      <SwipeToDelete
        label={t('decks.row', { name, players, length, difficulty, balance: signed(balance) })}
        onOpen={() => navigation.navigate('DeckDetail', { deckId: deck.id })}
        onDelete={() => confirmDelete(deck)}
      >
        <View style={styles.fill}>
          <Row style={styles.heading}>
            <View style={styles.fill}>
              <Text variant="heading">{name}</Text>
              <Row wrap style={styles.facts}>
                <Text variant="caption">{t('common.players', { count: players })}</Text>
                <Fact icon="timer-sand" text={length} />
                <Fact icon="speedometer" text={difficulty} />
              </Row>
            </View>
            <BalanceBadge balance={balance} />
          </Row>
          <CardStrip roleIds={deck.roleIds} />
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

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  fill: { flex: 1 },
  heading: { alignItems: 'flex-start' },
  facts: { rowGap: 0, marginBottom: 10 },
});
