import type { ComponentProps, ReactElement } from 'react';
import { Button, Row } from '../../../components/kit';
import { hideSecrets } from '../../../stores/board';
import { UndoButton } from '../UndoButton';
import { useShownBoard } from '../useShownBoard';
import { answerWith, endDay, standingOption, type StepProps } from './options';
import { useDiscussion } from './useDiscussion';

type Action = ComponentProps<typeof Button>;

/** The big button, then any that stands beside it. */
function actionsOf({ board, prompt }: StepProps, discussion: Action | null): [Action, Action?] {
  if (board.withheld === 'all') return [{ label: 'Show this step', onPress: () => hideSecrets(false) }];
  const undecided = !prompt.options.some(({ chosen }) => chosen);
  if (undecided && prompt.kind === 'day') {
    return [discussion ?? { label: prompt.confirmLabel, onPress: () => endDay({ board, prompt }) }];
  }
  if (undecided && prompt.kind === 'defense') {
    return [
      { label: 'Eliminate', tone: 'danger', onPress: () => answerWith(prompt, 'eliminate') },
      { label: 'Spare', tone: 'quiet', onPress: () => answerWith(prompt, 'spare') },
    ];
  }
  const lethal = standingOption(prompt, 'eliminate')?.chosen || prompt.tally?.eliminates;
  return [
    {
      label: prompt.confirmLabel,
      tone: lethal ? 'danger' : 'primary',
      disabled: prompt.unfinished !== null,
      accessibilityHint: prompt.unfinished ?? undefined,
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
    <Row role="group" aria-label="Next step">
      <UndoButton enabled={board.canUndo} />
      {second && <Button oneLine flex={2} {...second} />}
      <Button oneLine flex={3} {...main} />
    </Row>
  );
}
