import type { OptionView, PromptView } from '../../../engine/view/types';
import { act, openSheet } from '../../../stores/board';
import type { ShownBoard } from '../veil';

/** The options that every day has, each with a place of its own on the board. */
const STANDING = ['accuse', 'eliminate', 'spare', 'tally', 'end-day'] as const;
type StandingId = (typeof STANDING)[number];

export interface StepProps {
  board: ShownBoard;
  prompt: PromptView;
}

export function isDaytime({ kind }: PromptView): boolean {
  return kind === 'day' || kind === 'defense';
}

export function standingOption(prompt: PromptView, id: StandingId): OptionView | undefined {
  return prompt.role ? undefined : prompt.options.find((option) => option.id === id);
}

/** The choices that roles bring. */
export function roleOptions(prompt: PromptView): OptionView[] {
  return prompt.role
    ? prompt.options
    : prompt.options.filter(({ id }) => !STANDING.some((standing) => standing === id));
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
