import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { Divider, LinkRow, Sheet } from '../../../components/kit';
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
      <LegendList
        data={decks}
        recycleItems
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
