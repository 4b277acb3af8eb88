import type { ReactElement } from 'react';
import { Divider, LinkRow, List, Sheet } from '../../../components/kit';
import type { Deck } from '../../../data/types';
import { t } from '../../../services/words';

interface Props {
  decks: readonly Deck[];
  onPick: (deckId: string) => void;
  onClose: () => void;
}

export function DeckChoiceSheet({ decks, onPick, onClose }: Props): ReactElement {
  return (
    <Sheet fill title={t('scan.labels.chooseDeck')} onClose={onClose}>
      <List
        data={decks}
        estimatedItemSize={55}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <LinkRow
            label={item.name}
            hint={t('scan.cards', { count: item.roleIds.length })}
            onPress={() => {
              onPick(item.id);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
