import { ask } from '../../components/kit';
import { cardList } from '../../components/roles';
import type { RoleIndex } from '../../data/catalog';
import type { Deck } from '../../data/types';
import type { Refit } from '../../engine/deck';
import { t } from '../../services/words';
import { useDecks } from '../../stores/decks';

export async function mayUnpin(unpinned: readonly string[], index: RoleIndex): Promise<boolean> {
  if (unpinned.length === 0) return true;
  return ask({
    title: t('decks.unpinTitle', { count: unpinned.length }),
    message: t('decks.unpinMessage', { cards: cardList(unpinned, index) }),
    confirmLabel: t('decks.giveUp'),
  });
}

export async function mayRefit({ add, remove, unpinned, barred }: Refit, index: RoleIndex): Promise<boolean> {
  if (!(await mayUnpin(unpinned, index))) return false;
  if (barred.length === 0) return true;
  return ask({
    title: t('decks.boxSwapTitle'),
    message: t('decks.boxSwapMessage', {
      barred: cardList(barred, index),
      removed: cardList(remove, index),
      added: cardList(add, index),
    }),
    confirmLabel: t('decks.swap'),
  });
}

export async function confirmDelete(deck: Deck): Promise<void> {
  const sure = await ask({
    title: t('decks.deleteTitle'),
    message: t('decks.deleteMessage', { name: deck.name }),
    confirmLabel: t('common.delete'),
    danger: true,
  });
  if (sure) useDecks.getState().remove(deck.id);
}
