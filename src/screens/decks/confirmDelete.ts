import { ask } from '../../components/kit';
import type { Deck } from '../../data/types';
import { t } from '../../services/words';
import { useDecks } from '../../stores/decks';

export async function confirmDelete(deck: Deck): Promise<void> {
  const sure = await ask({
    title: t('decks.deleteTitle'),
    message: t('decks.deleteMessage', { name: deck.name }),
    confirmLabel: t('common.delete'),
    danger: true,
  });
  if (sure) useDecks.getState().remove(deck.id);
}
