// What the buttons under a step do. The big one never passes up a decision: it waits, and says what to tap.
import { ask, type PressHandlers } from '../../../components/kit';
import type { OptionView, PromptView } from '../../../engine';
import type { Clock } from '../../../engine/timer';
import { t, words } from '../../../services/words';
import { confirmEyesClosed, hideSecrets } from '../../../stores/board';
import { useTimer } from '../../../stores/timer';
import type { ButtonTone } from '../../../theme';
import { opening, sending } from '../handlers';
import { askToLeavePhase, backLabel } from '../sheets/rewinding';
import { showsFromCard, type CardContents } from './cardLayout';
import { isStanding, isUnderWay, isVotingOver, standingOption, type StepProps } from './options';

/** It has no `onPress` while the button waits for something else to be tapped. */
export interface Action extends Partial<PressHandlers> {
  label: string;
  detail?: string;
  tone?: ButtonTone;
  /** No choice can be passed up right after it, so it may take the small button's place too. */
  wide?: boolean;
}

function answering(prompt: PromptView, optionId?: string): PressHandlers {
  return sending({ type: 'answer', promptId: prompt.id, optionId });
}

function choosing(prompt: PromptView, optionId: string | null): PressHandlers {
  return sending({ type: 'chooseOption', promptId: prompt.id, optionId });
}

async function askToDraw(prompt: PromptView, { id, label }: OptionView): Promise<void> {
  const question = {
    title: t('board.drawQuestion'),
    message: t('board.drawDetail'),
    confirmLabel: words(label),
  };
  if (await ask(question)) answering(prompt, id).onPress();
}

export function taking(prompt: PromptView, option: OptionView): PressHandlers {
  if (option.needsInput || !isStanding(prompt, option))
    return choosing(prompt, option.chosen ? null : option.id);
  if (option.id === 'draw') return { onPress: () => askToDraw(prompt, option) };
  if (option.id === 'end-day') return opening({ kind: 'endDay' });
  return answering(prompt, option.id);
}

function discussionAction(clock: Clock['status']): Action {
  if (clock === 'done') return { label: t('board.ask.vote'), detail: t('board.ask.choose') };
  const running = clock === 'running';
  return {
    label: t(`board.discussion.${clock}`),
    tone: running ? 'quiet' : 'primary',
    onPress: () => useTimer.getState()[running ? 'pause' : 'start']('day'),
  };
}

export function mainAction({ board, prompt }: StepProps, dayClock: Clock['status']): Action {
  const label = words(prompt.confirmLabel);
  if (prompt.kind === 'withheld') return { label, onPress: () => hideSecrets(false) };
  if (prompt.covered)
    return { label: t('board.eyesClosed'), detail: t('board.eyesClosedDetail'), onPress: confirmEyesClosed };
  if (prompt.decision) return { label: words(prompt.decision.ask) };
  if (!isUnderWay(prompt)) {
    const vote = standingOption(prompt, 'tally') ?? standingOption(prompt, 'point');
    if (prompt.kind === 'defense' && vote)
      return { label: words(vote.label), ...taking(prompt, vote), wide: true };
    if (prompt.kind === 'day' && !isVotingOver(prompt) && !board.day?.pointing)
      return { ...discussionAction(dayClock), wide: true };
  }
  if (prompt.unfinished) return { label: t('board.ask.players', { count: 1 }) };
  return {
    label,
    detail: prompt.records ? words(prompt.records) : undefined,
    tone: prompt.confirmLabel.key === 'day.eliminatePlayer' ? 'danger' : 'primary',
    ...answering(prompt),
  };
}

/** The small button beside the big one. */
export function sideAction(step: CardContents): Action | null {
  const { board, prompt, showings } = step;
  if (showings.length > 0 && !showsFromCard(step))
    return { label: t('show.title'), ...opening({ kind: 'showCard', showings }) };
  const [option] = prompt.options;
  if (isUnderWay(prompt)) return { label: t('common.cancel'), ...choosing(prompt, null) };
  if (prompt.decision?.pass) return { label: words(prompt.decision.pass), ...answering(prompt) };
  if (prompt.kind === 'opening' && option)
    return { label: words(option.label), ...answering(prompt, option.id) };
  return prompt.kind === 'nightfall' && board.round > 1
    ? { label: backLabel(board), onPress: askToLeavePhase }
    : null;
}
