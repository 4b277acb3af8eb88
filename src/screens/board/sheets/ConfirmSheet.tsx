import type { ReactElement, ReactNode } from 'react';
import { Button, Sheet, Text } from '../../../components/kit';
import { isOver, type Command, type PromptView } from '../../../engine';
import { t } from '../../../services/words';
import { act, closeSheet, closeSheets, prepareMove, type BoardSheet } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';

interface Props {
  title: string;
  confirmLabel: string;
  command: Command;
  beforeCommand?: () => void;
  danger?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

/** Asks before a command. */
export function ConfirmSheet({
  title,
  confirmLabel,
  command,
  beforeCommand,
  danger,
  disabled,
  children,
}: Props): ReactElement {
  function confirm(): void {
    closeSheets();
    beforeCommand?.();
    act(command);
  }

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={
        <>
          <Button
            oneLine
            label={confirmLabel}
            tone={danger ? 'danger' : 'primary'}
            disabled={disabled}
            prepare={() => prepareMove(command)}
            onPress={confirm}
          />
          <Button label={t('common.cancel')} tone="quiet" onPress={closeSheet} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}

export function EndDaySheet({ prompt, voteOwed }: { prompt: PromptView; voteOwed?: boolean }): ReactElement {
  return (
    <ConfirmSheet
      title={t('board.endDayQuestion')}
      danger={voteOwed}
      confirmLabel={t('day.end')}
      command={{ type: 'answer', promptId: prompt.id, optionId: 'end-day' }}
    >
      <Text>{t(voteOwed ? 'day.endTooSoon' : 'board.voteLeft')}</Text>
    </ConfirmSheet>
  );
}

export function RewindSheet({
  actionId,
  title,
  message,
}: Extract<BoardSheet, { kind: 'rewind' }>): ReactElement {
  return (
    <ConfirmSheet
      danger
      title={title}
      confirmLabel={t('board.rewind')}
      command={{ type: 'rewind', actionId }}
    >
      <Text>{message}</Text>
    </ConfirmSheet>
  );
}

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
      {inPlay && !isOver(inPlay) && <Text>{t('games.reopenSetsAside')}</Text>}
    </ConfirmSheet>
  );
}
