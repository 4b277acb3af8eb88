import { memo, type ReactElement } from 'react';
import { Button } from '../../components/kit';
import { t } from '../../services/words';
import { undo } from '../../stores/board';

export const UndoButton = memo(function UndoButton({ enabled }: { enabled: boolean }): ReactElement {
  return (
    <Button iconOnly icon="undo" label={t('board.undo')} tone="quiet" disabled={!enabled} onPress={undo} />
  );
});
