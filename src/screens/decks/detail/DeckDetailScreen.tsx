import { useState, type ReactElement } from 'react';
import { Button, Notice, Screen } from '../../../components/kit';
import { startProblem } from '../../../engine/deck';
import type { ScreenProps } from '../../../navigation/useAppNavigation';
import { words } from '../../../services/words';
import { useCollection } from '../../../stores/collection';
import { useDecks } from '../../../stores/decks';
import { BalanceCard } from '../summary/BalanceCard';
import { CardRows } from '../summary/CardRows';
import { NightOrder } from '../summary/NightOrder';
import { useBackToList } from '../useBackToList';
import { DealSheet } from './DealSheet';
import { DeckActions } from './DeckActions';

export function DeckDetailScreen({ route }: ScreenProps<'DeckDetail'>): ReactElement {
  const deck = useDecks((store) => store.decks.find(({ id }) => id === route.params.deckId));
  const collection = useCollection();
  const [dealing, setDealing] = useState(false);
  useBackToList(!deck);
  if (!deck) return <Screen />;

  const problem = startProblem(deck.roleIds, collection.index, deck.playerCount);
  return (
    <Screen
      back
      title={deck.name}
      subtitle={`${deck.playerCount} players`}
      footer={
        <>
          <Notice text={problem && words(problem)} />
          <Button label="Start game" disabled={problem !== null} onPress={() => setDealing(true)} />
        </>
      }
    >
      <BalanceCard deck={deck} collection={collection} />
      <DeckActions deck={deck} />
      <CardRows deck={deck} />
      <NightOrder roleIds={deck.roleIds} />
      {dealing && <DealSheet deck={deck} onClose={() => setDealing(false)} />}
    </Screen>
  );
}
