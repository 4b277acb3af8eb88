import type { ReactElement } from 'react';
import { LinkRow, RowsCard, Sheet } from '../../../components/kit';
import { BUNDLED_ROLES } from '../../../data/catalog';
import { STARTER_DECKS } from '../../../data/decks';
import { countCards, deckBalance, signed } from '../../../engine/deck';
import { useBuilder } from '../../../stores/builder';
import { cardList } from './cardList';

interface Props {
  onChosen: () => void;
  onClose: () => void;
}

export function StarterSheet({ onChosen, onClose }: Props): ReactElement {
  const { change, setCards } = useBuilder();

  function choose(roleIds: readonly string[]): void {
    const targetBalance = deckBalance(roleIds, BUNDLED_ROLES);
    change({ playerCount: roleIds.length, targetBalance, length: 'medium', difficulty: 'easy' });
    setCards([...roleIds]);
    onClose();
    onChosen();
  }

  return (
    <Sheet title="Starter decks" subtitle="The simplest decks, for a first game" onClose={onClose}>
      <RowsCard>
        {STARTER_DECKS.map((roleIds) => (
          <LinkRow
            key={roleIds.length}
            label={`${roleIds.length} players`}
            hint={cardList(countCards(roleIds, BUNDLED_ROLES))}
            value={signed(deckBalance(roleIds, BUNDLED_ROLES))}
            onPress={() => choose(roleIds)}
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}
