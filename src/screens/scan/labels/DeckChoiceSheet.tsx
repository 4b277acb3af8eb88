import type { ReactElement } from 'react';
import { Divider, LinkRow, List, Sheet } from '../../../components/kit';
import type { Deck } from '../../../data/types';
import { counted } from '../../../engine/wording';

interface Props {
  decks: readonly Deck[];
  onPick: (deckId: string) => void;
  onClose: () => void;
}

export function DeckChoiceSheet({ decks, onPick, onClose }: Props): ReactElement {
  return (
    <Sheet fill title="Choose a deck" onClose={onClose}>
      <List
        data={decks}

        estimatedItemSize={55}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <LinkRow
            label={item.name}
            hint={counted(item.roleIds.length, 'card')}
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
