import type { ReactElement } from 'react';
import { Button, List, Pill, Screen } from '../../../components/kit';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { useDecks } from '../../../stores/decks';
import { DECK_ROW_HEIGHT, DeckRow } from './DeckRow';
import { Greeting } from './Greeting';

export function DeckListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const decks = useDecks((store) => store.decks);
  const count = decks.length + useDecks((store) => store.unread);
  const openBuilder = useBuilder((builder) => builder.open);

  function build(): void {
    openBuilder();
    navigation.navigate('DeckBuilder');
  }

  const buildButton = <Button label={t('decks.build')} onPress={build} />;
  if (count === 0) {
    return (
      <Screen sky="dusk" footer={buildButton}>
        <Greeting />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('decks.title')}
      subtitle={t('decks.savedCount', { count })}
      scroll={false}
      actions={
        <Pill
          icon="book-open-variant"
          label={t('decks.roles')}
          onPress={() => navigation.navigate('RoleGuide')}
        />
      }
      footer={buildButton}
    >
      <List
        data={decks}
        keyExtractor={(deck) => deck.id}
        renderItem={({ item, index }) => <DeckRow deck={item} order={index} />}
        estimatedItemSize={DECK_ROW_HEIGHT}
        recycleItems={false}
      />
    </Screen>
  );
}
