import { use, type ReactElement } from 'react';
import { Button, LikelySheet, Notice, Preloaded, Screen, useSheetSwitch } from '../../../components/kit';
import { rolePage } from '../../../components/roles';
import type { Deck } from '../../../data/types';
import { startProblem } from '../../../engine/deck';
import { useAppNavigation, type ScreenProps } from '../../../navigation/useAppNavigation';
import { t, words } from '../../../services/words';
import { useBuilder, type DeckDraft } from '../../../stores/builder';
import { useDeckCollection } from '../../../stores/collection';
import { useDecks } from '../../../stores/decks';
import { OddsCard } from '../odds/OddsCard';
import { useDeckSubtitle } from '../odds/useSimulatedDeck';
import { CardSpread } from '../summary/CardSpread';
import { NightOrder } from '../summary/NightOrder';
import { useBackToList } from '../useBackToList';
import { DealSheet } from './DealSheet';
import { DeckActions } from './DeckActions';

export function DeckDetailScreen({ route }: ScreenProps<'DeckDetail'>): ReactElement {
  // It is preloaded with the newest deck, and another is drawn in its place.
  const preloaded = use(Preloaded);
  const deck = useDecks((store) => store.decks.find(({ id }) => preloaded || id === route.params.deckId));
  useBackToList(!deck);
  return deck ? <DeckDetail deck={deck} /> : <Screen />;
}

function DeckDetail({ deck }: { deck: Deck }): ReactElement {
  const navigation = useAppNavigation();
  const collection = useDeckCollection();
  const subtitle = useDeckSubtitle(deck);
  const ways = useSheetSwitch();
  const problem = startProblem(deck.roleIds, collection.index, deck.playerCount);

  /** The saved deck stays as it is until the edit is saved. */
  function editWith(changes: Partial<DeckDraft>): void {
    useBuilder.getState().open(deck);
    useBuilder.getState().change(changes);
    navigation.navigate('DeckBuilder');
    navigation.navigate('DeckResult');
  }

  return (
    <Screen
      back
      title={deck.name}
      subtitle={subtitle}
      footer={
        <>
          <Notice text={problem && words(problem)} />
          <Button label={t('decks.startGame')} disabled={problem !== null} {...ways.opening()} />
        </>
      }
    >
      <OddsCard deck={deck} collection={collection} onEven={editWith} />
      <DeckActions deck={deck} />
      <CardSpread deck={deck} pinnedIds={deck.requiredRoleIds} opening={rolePage.opening} />
      <NightOrder roleIds={deck.roleIds} />
      <LikelySheet early of={ways}>
        <DealSheet deck={deck} onClose={ways.close} />
      </LikelySheet>
    </Screen>
  );
}
