import { useMemo, type ReactElement } from 'react';
import { Button, Sheet } from '../../../components/kit';
import { boxNote, RolePicker } from '../../../components/roles';
import type { Role } from '../../../data/types';
import {
  cardsLost,
  deckBalance,
  rankChoices,
  signed,
  type Collection,
  type DeckRequest,
} from '../../../engine/deck';
import { countOf, without } from '../../../engine/lists';
import { t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { mayUnpin } from '../questions';

interface Props {
  /** The card to replace; null adds one. */
  leaving: Role | null;
  request: DeckRequest;
  collection: Collection;
  onClose: () => void;
}

export function SwapSheet({ leaving, request, collection, onClose }: Props): ReactElement {
  const { draft, setCards } = useBuilder();
  const kept = useMemo(() => without(draft.roleIds, leaving ? [leaving.id] : []), [draft.roleIds, leaving]);
  const choices = useMemo(
    () => rankChoices(kept, draft.targetBalance, collection).filter((role) => role !== leaving),
    [kept, draft.targetBalance, collection, leaving],
  );
  const keptBalance = deckBalance(kept, collection.index);

  async function finish(roleIds: string[]): Promise<void> {
    const unpinned = cardsLost(request.requiredRoleIds, draft.roleIds, roleIds);
    if (!(await mayUnpin(unpinned, collection.index))) return;
    setCards(roleIds, unpinned);
    onClose();
  }

  return (
    <Sheet
      fill
      title={leaving ? t('decks.swapRole', { role: leaving }) : t('decks.addCard')}
      subtitle={t('decks.swapHint')}
      onClose={onClose}
      footer={
        leaving &&
        kept.length > 0 && (
          <Button
            small
            tone="quiet"
            icon="minus"
            label={t('decks.removeCard')}
            onPress={() => finish(kept)}
          />
        )
      }
    >
      <RolePicker
        roles={choices}
        detailOf={(role) => t('decks.balanceAfter', { balance: signed(keptBalance + role.weight) })}
        noteOf={(role) => boxNote(role, countOf(kept, role.id) + 1, collection)}
        onPick={(role) => finish([...kept, role.id])}
      />
    </Sheet>
  );
}
