import { DAY_OPTIONS, type DayOption } from '../../../engine';
import type { BoardView, OptionView, PromptView } from '../../../engine/view/types';
import { act, openSheet } from '../../../stores/board';

export interface StepProps {
  board: BoardView;
  prompt: PromptView;
}

export function isDaytime({ kind }: PromptView): boolean {
  return kind === 'day' || kind === 'defense';
}

/** One of the options that every day has, each with a place of its own on the board. */
export function standingOption(prompt: PromptView, id: DayOption): OptionView | undefined {
  return prompt.role ? undefined : prompt.options.find((option) => option.id === id);
}

/** The choices that roles bring. */
export function roleOptions(prompt: PromptView): OptionView[] {
  return prompt.role
    ? prompt.options
    : prompt.options.filter(({ id }) => !DAY_OPTIONS.some((standing) => standing === id));
}

export function toggleOption(prompt: PromptView, { id, chosen }: OptionView): void {
  act({ type: 'chooseOption', promptId: prompt.id, optionId: chosen ? null : id });
}

export function answerWith(prompt: PromptView, optionId?: string): void {
  act({ type: 'answer', promptId: prompt.id, optionId });
}

export function endDay({ board, prompt }: StepProps): void {
  if (board.day?.eliminations === 0) openSheet({ kind: 'endDay' });
  else answerWith(prompt, 'end-day');
}
