import { memo, type ComponentProps, type ReactElement } from 'react';
import { Button } from '../../components/kit';
import { act, useBoard } from '../../stores/board';

/** A button that the second half of a double tap can't press. */
export function SteadyButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button oneLine locked={useBoard((board) => board.settling)} {...props} />;
}

export const UndoButton = memo(function UndoButton({ enabled }: { enabled: boolean }): ReactElement {
  return (
    <SteadyButton
      iconOnly
      icon="undo"
      label="Undo"
      tone="quiet"
      disabled={!enabled}
      onPress={() => act({ type: 'undo' })}
    />
  );
});
