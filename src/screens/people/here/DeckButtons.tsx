import { useDeferredValue, useState, type ReactElement } from 'react';
import {
  Button,
  Divider,
  LikelySheet,
  LinkRow,
  List,
  Row,
  Sheet,
  useSheetSwitch,
} from '../../../components/kit';
import { MAX_PLAYERS, MIN_PLAYERS } from '../../../data/catalog';
import type { Deck } from '../../../data/types';
import type { DealMode } from '../../../engine';
import type { Person } from '../../../engine/people';
import { t } from '../../../services/words';
import { useDecks } from '../../../stores/decks';
import { seatedAsLastTime } from '../../../stores/nextGame';
import { DealChoices } from '../../seating';
import { useNextGame } from '../useNextGame';

interface SavedDecksProps {
  players: number;
  onChoose: (deck: Deck, mode: DealMode) => void;
  onClose: () => void;
}

/** Those nearest to the table's size come first. */
function SavedDecksSheet({ players, onChoose, onClose }: SavedDecksProps): ReactElement {
  const misfit = (deck: Deck): number => Math.abs(deck.playerCount - players);
  const decks = [...useDecks((store) => store.decks)].sort((a, b) => misfit(a) - misfit(b));
  const [chosen, setChosen] = useState<Deck | null>(null);
  return (
    <Sheet
      fill
      title={t('people.savedDeck')}
      subtitle={t('people.playing', { count: players })}
      onClose={onClose}
    >
      <List
        data={decks}
        estimatedItemSize={55}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: deck, item: { playerCount: count } }) => (
          <LinkRow
            label={deck.name}
            hint={count === players ? t('common.players', { count }) : t('people.fitted', { count, players })}
            onPress={() => setChosen(deck)}
          />
        )}
      />
      {chosen && (
        <Sheet title={t('decks.howToDeal')} subtitle={chosen.name} onClose={() => setChosen(null)}>
          <DealChoices onChoose={(mode) => onChoose(chosen, mode)} />
        </Sheet>
      )}
    </Sheet>
  );
}

export function DeckButtons({
  here,
  targetBalance,
}: {
  here: readonly Person[];
  targetBalance: number;
}): ReactElement {
  const { buildDeck, dealSavedDeck } = useNextGame();
  const anySaved = useDecks((store) => store.decks.length > 0);
  const savedDecks = useSheetSwitch();
  const count = here.length;
  // The tick is drawn before the preloaded decks are sorted anew.
  const players = useDeferredValue(count);

  async function deal(deck: Deck, mode: DealMode): Promise<void> {
    savedDecks.close();
    await dealSavedDeck(await seatedAsLastTime(here), deck, mode);
  }

  const problem =
    (count < MIN_PLAYERS && t('people.tooFew', { count: MIN_PLAYERS })) ||
    (count > MAX_PLAYERS && t('people.tooMany', { count: MAX_PLAYERS }));
  return (
    <Row>
      {anySaved && !problem && (
        <Button flex={1} tone="quiet" label={t('people.savedDeck')} {...savedDecks.opening()} />
      )}
      <Button
        flex={1}
        label={problem || t('people.deckFor', { count })}
        disabled={problem !== false}
        onPress={async () => buildDeck(await seatedAsLastTime(here), { targetBalance })}
      />
      <LikelySheet of={savedDecks}>
        <SavedDecksSheet players={players} onChoose={deal} onClose={savedDecks.close} />
      </LikelySheet>
    </Row>
  );
}
