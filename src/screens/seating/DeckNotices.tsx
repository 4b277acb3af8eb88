import { memo, type ReactElement } from 'react';
import { Notice, Pill } from '../../components/kit';
import { lackingCards } from '../../engine/deck';
import { canRebalance, deckChanges, spareCardOf } from '../../engine/seating';
import { t, words } from '../../services/words';
import { useSeating, useSetUpCollection } from '../../stores/seating';
import { requestChange } from './questions';

/** The real cards to add or take out, and those that My box can't supply. */
export const DeckNotices = memo(function DeckNotices(): ReactElement | null {
  const collection = useSetUpCollection();
  // Refitting a deck is too much work for every keystroke, and only a change of cards can change the result.
  const roleIds = useSeating((store) => store.seating?.roleIds);
  const { seating } = useSeating.getState();
  if (!seating || !roleIds) return null;

  const spare = spareCardOf(seating);
  const needed = spare ? [...roleIds, spare.card.id] : roleIds;
  // With no cards, a notice would only give away the role of whoever came or went.
  const notices =
    seating.mode === 'noCards' ? [] : [...deckChanges(seating), ...lackingCards(needed, collection)];
  return (
    <>
      <Notice tone="warning" text={notices.map(words).join('\n')} />
      {canRebalance(seating, collection) && (
        <Pill
          icon="scale-balance"
          label={t('seating.rebalanceDeck')}
          onPress={() => requestChange({ type: 'rebalance' })}
        />
      )}
    </>
  );
});
