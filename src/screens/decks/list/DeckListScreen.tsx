import type { ReactElement } from 'react';
import { Button, EmptyState, List, Pill, Screen } from '../../../components/kit';
import { counted } from '../../../engine/wording';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useBuilder } from '../../../stores/builder';
import { useDecks } from '../../../stores/decks';
import { DECK_ROW_HEIGHT, DeckRow } from './DeckRow';

export function DeckListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const decks = useDecks((store) => store.decks);
  const openBuilder = useBuilder((builder) => builder.open);

  function build(): void {
    openBuilder();
    navigation.navigate('DeckBuilder');
  }

  return (
    <Screen
      title="Decks"
      subtitle={decks.length > 0 ? counted(decks.length, 'saved deck') : undefined}
      scroll={decks.length === 0}
      actions={
        <Pill icon="book-open-variant" label="Roles" onPress={() => navigation.navigate('RoleGuide')} />
      }
      footer={<Button label="Build deck" onPress={build} />}
    >
      {decks.length === 0 ? (
        <EmptyState
          icon="cards"
          title="No decks yet"
          message="Say how many are playing, and get a balanced deck that is ready to deal."
        />
      ) : (
        <List
          data={decks}
          keyExtractor={(deck) => deck.id}
          renderItem={({ item, index }) => <DeckRow deck={item} order={index} />}
          estimatedItemSize={DECK_ROW_HEIGHT}

          recycleItems={false}
        />
      )}
    </Screen>
  );
}
