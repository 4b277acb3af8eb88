import { useState, type ReactElement } from 'react';
import { Button, Notice, Screen } from '../../../components/kit';
import { showRole } from '../../../components/roles';
import type { Deck } from '../../../data/types';
import { startProblem } from '../../../engine/deck';
import type { ScreenProps } from '../../../navigation/useAppNavigation';
import { t, words } from '../../../services/words';
import { useDeckCollection } from '../../../stores/collection';
import { useDecks } from '../../../stores/decks';
import { BalanceCard } from '../summary/BalanceCard';
import { CardSpread } from '../summary/CardSpread';
import { NightOrder } from '../summary/NightOrder';
import { useDuration } from '../summary/useDuration';
import { useBackToList } from '../useBackToList';
import { DealSheet } from './DealSheet';
import { DeckActions } from './DeckActions';

export function DeckDetailScreen({ route }: ScreenProps<'DeckDetail'>): ReactElement {
  const deck = useDecks((store) => store.decks.find(({ id }) => id === route.params.deckId));
  useBackToList(!deck);
  return deck ? <DeckDetail deck={deck} /> : <Screen />;
}

function DeckDetail({ deck }: { deck: Deck }): ReactElement {
  const collection = useDeckCollection();
  const { subtitle, days } = useDuration(deck);
  const [dealing, setDealing] = useState(false);
  const problem = startProblem(deck.roleIds, collection.index, deck.playerCount);
  return (
    <Screen
      back
      title={deck.name}
      subtitle={subtitle}
      footer={
        <>
          <Notice text={problem && words(problem)} />
          <Button label={t('decks.startGame')} disabled={problem !== null} onPress={() => setDealing(true)} />
        </>
      }
    >
      <BalanceCard deck={deck} collection={collection} days={days} />
      <DeckActions deck={deck} />
      <CardSpread deck={deck} pinnedIds={deck.requiredRoleIds} onOpen={showRole} />
      <NightOrder roleIds={deck.roleIds} />
      {dealing && <DealSheet deck={deck} onClose={() => setDealing(false)} />}
    </Screen>
  );
}
