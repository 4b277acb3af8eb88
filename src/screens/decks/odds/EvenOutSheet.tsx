import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { cardStyle, Icon, Notice, Row, Sheet, Tap, Text } from '../../../components/kit';
import { useSimulation } from '../../../components/odds/useSimulation';
import { cardList } from '../../../components/roles';
import { deckBalance, evenOut, type Collection, type EvenedDeck } from '../../../engine/deck';
import { t } from '../../../services/words';
import type { DeckDraft } from '../../../stores/builder';
import { useRoleIndex } from '../../../stores/customRoles';
import { colors } from '../../../theme';
import { BalanceBadge } from '../summary/BalanceBadge';
import { CardStrip } from '../summary/CardStrip';
import { OddsBar } from './OddsBar';
import { useSimulatedDeck } from './useSimulatedDeck';

interface Props {
  deck: DeckDraft;
  lean: number;
  collection: Collection;
  onChoose: (roleIds: string[]) => void;
  onClose: () => void;
}

export function EvenOutSheet({ deck, lean, collection, onChoose, onClose }: Props): ReactElement {
  const [ways] = useState(() => evenOut(deck.roleIds, lean, deck.requiredRoleIds, collection));
  return (
    <Sheet title={t('odds.even')} subtitle={t('odds.evenHint')} onClose={onClose}>
      {ways.map((way, place) => (
        <Way key={place} {...way} onPress={() => onChoose(way.roleIds)} />
      ))}
      {ways.length === 0 && <Notice tone="info" text={t('odds.noSwap')} />}
    </Sheet>
  );
}

function Way({ roleIds, add, remove, onPress }: EvenedDeck & { onPress: () => void }): ReactElement {
  const index = useRoleIndex();
  const simulation = useSimulation(useSimulatedDeck({ roleIds, playerCount: roleIds.length }));
  const games = useStore(simulation, (played) => played.games);
  return (
    <Tap onPress={onPress} style={cardStyle}>
      <Row wrap>
        <CardStrip roleIds={remove} />
        <Icon name="arrow-right" color={colors.cream} />
        <CardStrip roleIds={add} />
        <View style={styles.balance}>
          <BalanceBadge balance={deckBalance(roleIds, index)} />
        </View>
      </Row>
      <Text variant="strong">
        {t('odds.swap', { added: cardList(add, index), removed: cardList(remove, index) })}
      </Text>
      <OddsBar games={games} />
    </Tap>
  );
}

const styles = StyleSheet.create({ balance: { marginLeft: 'auto' } });
