import type { ReactElement } from 'react';
import { Button, Row, useLeaveGuard } from '../../../components/kit';
import { useBuilder } from '../../../stores/builder';

interface Props {
  canKeep: boolean;
  canGenerate: boolean;
  onKeep: () => void;
  onGenerate: () => void;
}

const DISCARD_NEW_DECK = { title: 'Discard this deck?', message: 'It has not been saved.' };

/** The ways out of the form: on to its cards, old or new, or back after a question. */
export function BuilderFooter({ canKeep, canGenerate, onKeep, onGenerate }: Props): ReactElement {
  const { draft, deckId, progress } = useBuilder();
  useLeaveGuard(progress === 'changed', deckId ? {} : DISCARD_NEW_DECK);
  return (
    <Row>
      {draft.roleIds.length > 0 && (
        <Button flex={2} tone="quiet" label="Cards" disabled={!canKeep} onPress={onKeep} />
      )}
      <Button flex={3} label="Generate" disabled={!canGenerate} onPress={onGenerate} />
    </Row>
  );
}
