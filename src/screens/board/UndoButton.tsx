import { memo, type ReactElement } from 'react';
import { Button } from '../../components/kit';
import { act } from '../../stores/board';

export const UndoButton = memo(function UndoButton({ enabled }: { enabled: boolean }): ReactElement {
  return (
    <Button
      iconOnly
      icon="undo"
      label="Undo"
      tone="quiet"
      disabled={!enabled}
      onPress={() => act({ type: 'undo' })}
    />
  );
});
