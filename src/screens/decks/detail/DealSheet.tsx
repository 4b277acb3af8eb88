import type { ReactElement } from 'react';
import { Sheet } from '../../../components/kit';
import type { Deck } from '../../../data/types';
import { t } from '../../../services/words';
import { DealChoices, useStartDeal } from '../../seating';

interface Props {
  deck: Deck;
  onClose: () => void;
}

export function DealSheet({ deck, onClose }: Props): ReactElement {
  const { start } = useStartDeal();
  return (
    <Sheet title={t('decks.howToDeal')} onClose={onClose}>
      <DealChoices
        onChoose={(mode) => {
          onClose();
          void start({ ...deck, deckId: deck.id, deckName: deck.name }, mode);
        }}
      />
    </Sheet>
  );
}
