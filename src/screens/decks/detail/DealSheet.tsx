import type { ReactElement } from 'react';
import { LinkRow, RowsCard, Sheet } from '../../../components/kit';
import type { Deck } from '../../../data/types';
import { t } from '../../../services/words';
import { DEAL_MODES, useStartDeal } from '../../seating';

interface Props {
  deck: Deck;
  onClose: () => void;
}

export function DealSheet({ deck, onClose }: Props): ReactElement {
  const { start } = useStartDeal();
  return (
    <Sheet title={t('decks.howToDeal')} onClose={onClose}>
      <RowsCard>
        {DEAL_MODES.map(({ mode, label, hint, icon }) => (
          <LinkRow
            key={mode}
            icon={icon}
            label={t(label)}
            hint={t(hint)}
            onPress={() => {
              onClose();
              void start({ ...deck, deckId: deck.id, deckName: deck.name }, mode);
            }}
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}
