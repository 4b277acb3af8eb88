import type { ReactElement } from 'react';
import { Text } from '../../../components/kit';
import { summarize, type Command } from '../../../engine';
import { t } from '../../../services/words';
import { useLiveGame } from '../../../stores/liveGame';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before any command reaches a past game. */
export function ReopenSheet({ command }: { command: Command }): ReactElement {
  const { inPlay, reopen } = useLiveGame();
  return (
    <ConfirmSheet
      danger
      title={t('games.reopenQuestion')}
      confirmLabel={t('games.reopen')}
      command={command}
      beforeCommand={reopen}
    >
      <Text>{t('games.reopenDetail')}</Text>
      {inPlay && summarize(inPlay).phase !== 'over' && <Text>{t('games.reopenSetsAside')}</Text>}
    </ConfirmSheet>
  );
}
