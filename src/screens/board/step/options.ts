// Where each of a step's options goes on the board.
import {
  DAY_OPTIONS,
  type BoardView,
  type DayOption,
  type OptionView,
  type PromptView,
  type TallyView,
} from '../../../engine';

export interface StepProps {
  board: BoardView;
  prompt: PromptView;
}

/** From left to right. Eliminate keeps one place, so it never appears where another button just was. */
const ON_THE_CARD: readonly DayOption[] = ['accuse', 'spare', 'most', 'eliminate', 'end-day'];
/** Only some tables have these. */
const EXTRA: readonly string[] = ['point', 'draw'] satisfies DayOption[];

export function isDaytime({ kind }: PromptView): boolean {
  return kind === 'day' || kind === 'defense';
}

export function chosenOption({ options }: PromptView): OptionView | undefined {
  return options.find(({ chosen }) => chosen);
}

/** Whether it is one of the day's own options, and no role's. */
export function isStanding(prompt: PromptView, { id }: OptionView): boolean {
  return isDaytime(prompt) && DAY_OPTIONS.some((standing) => standing === id);
}

export function standingOption(prompt: PromptView, id: DayOption): OptionView | undefined {
  return isDaytime(prompt) ? prompt.options.find((option) => option.id === id) : undefined;
}

export function isVotingOver(prompt: PromptView): boolean {
  return Boolean(standingOption(prompt, 'accuse')?.barred);
}

/** By day, whether an option or a count is under way. */
export function isUnderWay(prompt: PromptView): boolean {
  return isDaytime(prompt) && (prompt.tally !== null || chosenOption(prompt) !== undefined);
}

/** The buttons at the foot of a day's card. */
export function dayButtons(prompt: PromptView): OptionView[] {
  if (isUnderWay(prompt) || isVotingOver(prompt)) return [];
  return ON_THE_CARD.flatMap((id) => standingOption(prompt, id) ?? []);
}

/** The choices that roles and house rules bring. */
export function extraOptions(prompt: PromptView): OptionView[] {
  if (prompt.kind === 'opening' || isUnderWay(prompt)) return [];
  const isExtra = ({ id }: OptionView): boolean =>
    prompt.kind === 'day' && EXTRA.includes(id) && (id === 'draw' || !isVotingOver(prompt));
  return prompt.options.filter((option) => !isStanding(prompt, option) || isExtra(option));
}

/** A bare number doesn't say whether a hand that weighs more is among those raised. */
export function handsToAskAbout({ tally }: PromptView): TallyView['watched'] {
  return tally && tally.hands > tally.voters.length ? tally.watched : [];
}

export function hasChoices(prompt: PromptView): boolean {
  return extraOptions(prompt).length + handsToAskAbout(prompt).length > 0;
}
