import { ask } from '../../components/kit';
import type { Deck } from '../../data/types';
import { useDecks } from '../../stores/decks';

export async function confirmDelete(deck: Deck): Promise<void> {
  const sure = await ask({
    title: 'Delete this deck?',
    message: `“${deck.name}” will be gone. Games played with it stay.`,
    confirmLabel: 'Delete',
    danger: true,
  });
  if (sure) useDecks.getState().remove(deck.id);
}
