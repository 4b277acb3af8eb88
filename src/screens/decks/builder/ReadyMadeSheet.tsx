import { useState, type ReactElement } from 'react';
import { Sheet, Stepper, useScreenfulFirst } from '../../../components/kit';
import { MAX_PLAYERS, MIN_PLAYERS } from '../../../data/catalog';
import { READY_MADE_DECKS, type ReadyMadeDeck } from '../../../data/readyMadeDecks';
import { fitReadyMade, readyMadeStanding } from '../../../engine/deck';
import { rankedBy } from '../../../engine/lists';
import { t, words } from '../../../services/words';
import { useBuilder, useDeckRequest } from '../../../stores/builder';
import { useDeckCollection } from '../../../stores/collection';
import { mayUnpin } from '../questions';
import { ReadyMadeTile } from './ReadyMadeTile';

interface Props {
  onChosen: () => void;
  onClose: () => void;
}

const SCREENFUL = 5;

export function ReadyMadeSheet(props: Props): ReactElement {
  return (
    <Sheet title={t('readyMade.title')} subtitle={t('readyMade.hint')} onClose={props.onClose}>
      <ReadyMadeDecks {...props} />
    </Sheet>
  );
}

function ReadyMadeDecks({ onChosen, onClose }: Props): ReactElement {
  const collection = useDeckCollection();
  const request = useDeckRequest(collection);
  const [chosenCount, setPlayerCount] = useState<number>();
  const playerCount = chosenCount ?? request.playerCount;
  const [problem, setProblem] = useState<string | null>(null);
  const decks = READY_MADE_DECKS.map((deck) => ({
    deck,
    ...readyMadeStanding(deck, playerCount, collection),
  }));
  const shown = useScreenfulFirst(
    rankedBy(decks, ({ locked }) => [locked]),
    SCREENFUL,
  );

  async function choose(deck: ReadyMadeDeck): Promise<void> {
    const fitted = fitReadyMade(deck, { ...request, playerCount }, collection);
    if (!(await mayUnpin(fitted.unpinned, collection.index))) return;
    useBuilder.getState().chooseReadyMade(deck, fitted);
    onClose();
    onChosen();
  }

  return (
    <>
      <Stepper
        label={t('decks.players')}
        value={playerCount}
        min={MIN_PLAYERS}
        max={MAX_PLAYERS}
        onChange={setPlayerCount}
        onProblem={setProblem}
      />
      {shown.map(({ deck, locked, note }) => (
        <ReadyMadeTile
          key={deck.id}
          deck={deck}
          note={note && words(note)}
          onPress={locked || problem ? undefined : () => choose(deck)}
        />
      ))}
    </>
  );
}
