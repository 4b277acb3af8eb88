import type { ReactElement } from 'react';
import { IconButton } from '../../components/kit';
import { t } from '../../services/words';
import { hideSecrets, useBoard } from '../../stores/board';

const HOLD_MS = 300;

/** A tap hides or shows the secrets. Holding it shows them all, by day too, until the thumb lifts. */
export function SecretsButton(): ReactElement {
  const hidden = useBoard((board) => board.hidden);
  return (
    <IconButton
      icon={hidden ? 'eye-lock' : 'eye-off-outline'}
      label={hidden ? t('board.showSecrets') : t('board.hideSecrets')}
      accessibilityHint={t('board.holdToPeek')}
      active={hidden}
      delayLongPress={HOLD_MS}
      onPress={() => hideSecrets(!hidden)}
      onLongPress={() => useBoard.setState({ peeking: true })}
      onPressOut={() => useBoard.setState({ peeking: false })}
    />
  );
}
