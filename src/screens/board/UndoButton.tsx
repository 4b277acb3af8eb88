import type { ReactElement } from 'react';
import { Button } from '../../components/kit';
import { t } from '../../services/words';
import { undo } from '../../stores/board';

interface Props {
  enabled: boolean;
  /** Takes Undo's place past a reading's first page. */
  onPageBack?: (() => void) | null;
}

export function UndoButton({ enabled, onPageBack }: Props): ReactElement {
  return onPageBack ? (
    <Button iconOnly icon="chevron-left" label={t('board.pageBack')} tone="quiet" onPress={onPageBack} />
  ) : (
    <Button iconOnly icon="undo" label={t('board.undo')} tone="quiet" disabled={!enabled} onPress={undo} />
  );
}
