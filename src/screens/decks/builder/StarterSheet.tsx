import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cardStyle, Notice, Row, Sheet, Tap, Text, useScreenfulFirst } from '../../../components/kit';
import {
  deckBalance,
  lackingCards,
  signed,
  starterDecks,
  type Collection,
  type Refit,
} from '../../../engine/deck';
import { t, words } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { useDeckCollection } from '../../../stores/collection';
import { cardList } from '../cardList';
import { mayUnpin } from '../confirmCards';
import { BalanceBadge } from '../summary/BalanceBadge';
import { CardStrip } from '../summary/CardStrip';
import { useDeckRequest } from '../useDeckRequest';

interface Props {
  onChosen: () => void;
  onClose: () => void;
}

const SCREENFUL = 7;

export function StarterSheet({ onChosen, onClose }: Props): ReactElement {
  const chooseStarter = useBuilder((builder) => builder.chooseStarter);
  const collection = useDeckCollection();
  const { requiredRoleIds } = useDeckRequest(collection);
  const starters = useMemo(() => starterDecks(requiredRoleIds, collection), [requiredRoleIds, collection]);
  const shown = useScreenfulFirst(starters, SCREENFUL);
  const changed = starters.some(({ add }) => add.length > 0);

  async function choose(starter: Refit): Promise<void> {
    if (!(await mayUnpin(starter.unpinned, collection.index))) return;
    chooseStarter(starter);
    onClose();
    onChosen();
  }

  return (
    <Sheet
      title={t('decks.starterDecks')}
      subtitle={t(changed ? 'decks.startersFitted' : 'decks.startersHint')}
      onClose={onClose}
    >
      {shown.map((starter) => (
        <Starter
          key={starter.roleIds.length}
          roleIds={starter.roleIds}
          collection={collection}
          onPress={() => choose(starter)}
        />
      ))}
    </Sheet>
  );
}

interface StarterProps {
  roleIds: readonly string[];
  collection: Collection;
  onPress: () => void;
}

function Starter({ roleIds, collection, onPress }: StarterProps): ReactElement {
  const players = roleIds.length;
  const cards = cardList(roleIds, collection.index);
  const balance = deckBalance(roleIds, collection.index);
  const lacking = lackingCards(roleIds, collection).map(words).join(' ');
  return (
    <Tap
      aria-label={t('decks.starter', { players, cards, balance: signed(balance) })}
      accessibilityHint={lacking}
      onPress={onPress}
      style={[cardStyle, styles.starter]}
    >
      <Row wrap>
        <Text variant="heading" style={styles.players}>
          {t('common.players', { count: players })}
        </Text>
        <CardStrip roleIds={roleIds} />
      </Row>
      <Row>
        <Text variant="caption" style={styles.cards}>
          {t('decks.cardList', { cards })}
        </Text>
        <BalanceBadge balance={balance} />
      </Row>
      <Notice tone="warning" text={lacking} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  starter: { paddingVertical: 10 },
  cards: { flex: 1 },
  players: { marginRight: 'auto' },
});
