import type { ComponentProps, ReactElement } from 'react';
import { Button, Row } from '../../../components/kit';
import { t, words } from '../../../services/words';
import { hideSecrets } from '../../../stores/board';
import { UndoButton } from '../UndoButton';
import { useShownBoard } from '../useShownBoard';
import { answerWith, endDay, standingOption, type StepProps } from './options';
import { useDiscussion } from './useDiscussion';

type Action = ComponentProps<typeof Button>;

/** The big button, then any that stands beside it. */
function actionsOf({ board, prompt }: StepProps, discussion: Action | null): [Action, Action?] {
  const label = words(prompt.confirmLabel);
  if (prompt.kind === 'withheld') return [{ label, onPress: () => hideSecrets(false) }];
  const undecided = !prompt.options.some(({ chosen }) => chosen);
  if (undecided && prompt.kind === 'day') {
    return [discussion ?? { label, onPress: () => endDay({ board, prompt }) }];
  }
  if (undecided && prompt.kind === 'defense') {
    return [
      { label: t('day.eliminate'), tone: 'danger', onPress: () => answerWith(prompt, 'eliminate') },
      { label: t('day.spare'), tone: 'quiet', onPress: () => answerWith(prompt, 'spare') },
    ];
  }
  const lethal = standingOption(prompt, 'eliminate')?.chosen || prompt.tally?.eliminates;
  return [
    {
      label,
      tone: lethal ? 'danger' : 'primary',
      disabled: prompt.unfinished !== null,
      accessibilityHint: prompt.unfinished ? words(prompt.unfinished) : undefined,
      onPress: () => answerWith(prompt),
    },
  ];
}

export function ActionBar(): ReactElement | null {
  const board = useShownBoard();
  const discussion = useDiscussion(board);
  if (!board.prompt) return null;
  const [main, second] = actionsOf({ board, prompt: board.prompt }, discussion);
  return (
    <Row role="group" aria-label={t('board.nextStep')}>
      <UndoButton enabled={board.canUndo} />
      {second && <Button oneLine flex={2} {...second} />}
      <Button oneLine flex={3} {...main} />
    </Row>
  );
}
