import { useMemo, type ReactElement } from 'react';
import { Button, Sheet } from '../../../components/kit';
import { RolePicker } from '../../../components/roles';
import type { Role } from '../../../data/types';
import { deckBalance, rankChoices, signed, without, type Collection } from '../../../engine/deck';
import { useBuilder } from '../../../stores/builder';

interface Props {
  /** The card to replace; null adds one. */
  leaving: Role | null;
  collection: Collection;
  onClose: () => void;
}

export function SwapSheet({ leaving, collection, onClose }: Props): ReactElement {
  const { draft, setCards } = useBuilder();
  const kept = useMemo(() => without(draft.roleIds, leaving ? [leaving.id] : []), [draft.roleIds, leaving]);
  const choices = useMemo(
    () => rankChoices(kept, draft.targetBalance, collection).filter((role) => role !== leaving),
    [kept, draft.targetBalance, collection, leaving],
  );
  const keptBalance = deckBalance(kept, collection.index);

  function finish(roleIds: string[]): void {
    setCards(roleIds);
    onClose();
  }

  return (
    <Sheet
      fill
      title={leaving ? `Swap ${leaving.name}` : 'Add a card'}
      subtitle="Best first, with the deck’s new balance"
      onClose={onClose}
      footer={
        leaving &&
        kept.length > 0 && (
          <Button small tone="quiet" icon="minus" label="Remove this card" onPress={() => finish(kept)} />
        )
      }
    >
      <RolePicker
        roles={choices}
        detailOf={(role) => `deck ${signed(keptBalance + role.weight)}`}
        onPick={(role) => finish([...kept, role.id])}
      />
    </Sheet>
  );
}
