import { useState, type ReactElement } from 'react';
import { Button, Notice, Row } from '../../../components/kit';
import { playerCountProblem, refitDeck, startProblem, type Collection } from '../../../engine/deck';
import { words } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { useStartDeal } from '../../seating';
import { SaveSheet } from './SaveSheet';

export function ResultFooter({ collection }: { collection: Collection }): ReactElement {
  const { roleIds, playerCount } = useBuilder((builder) => builder.draft);
  const problem = startProblem(roleIds, collection.index, playerCount);
  return (
    <>
      <Notice text={problem && words(problem)} />
      {roleIds.length === playerCount ? (
        <SaveOrPlay canStart={problem === null} />
      ) : (
        <CountRemedies collection={collection} />
      )}
    </>
  );
}

function SaveOrPlay({ canStart }: { canStart: boolean }): ReactElement {
  const { draft, deckId } = useBuilder();
  const { start } = useStartDeal();
  const [naming, setNaming] = useState(false);
  const quickPlay = (): void =>
    void start({ deckId, deckName: draft.name || null, roleIds: draft.roleIds }, 'quick');
  return (
    <Row>
      <Button flex={2} tone="quiet" label="Save" onPress={() => setNaming(true)} />
      <Button flex={3} label="Quick Play" disabled={!canStart} onPress={quickPlay} />
      {naming && <SaveSheet onClose={() => setNaming(false)} />}
    </Row>
  );
}

/** The two ways to make cards and players agree. */
function CountRemedies({ collection }: { collection: Collection }): ReactElement {
  const { draft, change, setCards } = useBuilder();
  const cardCount = draft.roleIds.length;
  return (
    <Row>
      {playerCountProblem(cardCount) === null && (
        <Button
          flex={1}
          tone="quiet"
          label={`${cardCount} players`}
          onPress={() => change({ playerCount: cardCount })}
        />
      )}
      <Button
        flex={1}
        label={`Fit to ${draft.playerCount}`}
        onPress={() => setCards(refitDeck(draft.roleIds, draft.playerCount, collection).roleIds)}
      />
    </Row>
  );
}
