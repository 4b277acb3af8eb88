// The questions before a change of cards that reaches further than the moderator asked.
import { ask } from '../../components/kit';
import type { RoleIndex } from '../../data/catalog';
import type { Refit } from '../../engine/deck';
import { t } from '../../services/words';
import { cardList } from './cardList';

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
