import type { ReactElement } from 'react';
import { Button, Row, useLeaveGuard } from '../../../components/kit';
import { t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';

interface Props {
  canKeep: boolean;
  canGenerate: boolean;
  onKeep: () => void;
  onGenerate: () => void;
}

/** The ways out of the form: on to its cards, old or new, or back after a question. */
export function BuilderFooter({ canKeep, canGenerate, onKeep, onGenerate }: Props): ReactElement {
  const { draft, deckId, progress } = useBuilder();
  useLeaveGuard(
    progress === 'changed',
    deckId ? {} : { title: t('decks.discardTitle'), message: t('decks.discardMessage') },
  );
  return (
    <Row>
      {draft.roleIds.length > 0 && (
        <Button flex={2} tone="quiet" label={t('decks.cards')} disabled={!canKeep} onPress={onKeep} />
      )}
      <Button flex={3} label={t('decks.generate')} disabled={!canGenerate} onPress={onGenerate} />
    </Row>
  );
}
