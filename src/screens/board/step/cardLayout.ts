import type { Showing } from '../../../engine';
import { maxTextScale, TOUCH } from '../../../theme';
import { dayButtons, hasChoices, isUnderWay, type StepProps } from './options';
import { GAP, type PageRoom } from './pages';

export const CARD_PADDING = { paddingHorizontal: 12, paddingVertical: 10 };
export const PIPS = 8;
const BORDER = 1.5;
const TITLE = 18;
/** The words always get this much, at the table's cost if need be. */
const LEAST_WORDS = 50;

export type CardRoom = Omit<PageRoom, 'scale'>;

export interface CardContents extends StepProps {
  /** What a woken player can be shown. */
  showings: readonly Showing[];
}

/** Show a card stands beside the big button, unless that place is taken. */
export function showsFromCard({ prompt, showings }: CardContents): boolean {
  return showings.length > 0 && (prompt.decision !== null || prompt.role === null);
}

export function showsDefenseClock({ prompt }: Pick<StepProps, 'prompt'>): boolean {
  return prompt.kind === 'defense' && !isUnderWay(prompt);
}

/** What the card's frame, title and buttons take of its height. */
function furnitureOf(step: CardContents, scale: number): number {
  const { prompt } = step;
  const rows = [
    (showsDefenseClock(step) ? TOUCH : TITLE) * scale,
    hasChoices(prompt) || showsFromCard(step) ? TOUCH : 0,
    prompt.seconds === null ? 0 : TOUCH,
    dayButtons(prompt).length > 0 ? TOUCH : 0,
    prompt.tally ? PIPS + GAP + TOUCH : 0,
  ].filter(Boolean);
  return rows.reduce((total, row) => total + row + GAP, 2 * (CARD_PADDING.paddingVertical + BORDER));
}

/** How tall the step's card may be, and what that leaves for its words. */
export function layOutCard(
  step: CardContents,
  room: CardRoom,
  scale: number,
): { maxHeight: number; words: PageRoom } {
  const { kind } = step.prompt;
  const small = Math.min(scale, maxTextScale.control);
  const furniture = furnitureOf(step, small);
  const height = Math.max(room.height - furniture, LEAST_WORDS * small ** 2);
  // Nobody is picked at these, so a long reading may cover some of the table.
  const reading = kind === 'opening' || kind === 'nightfall' || kind === 'dawn';
  const mostHeight = reading ? Math.max(height, room.mostHeight - furniture) : height;
  const width = room.width - 2 * (CARD_PADDING.paddingHorizontal + BORDER);
  return { maxHeight: mostHeight + furniture, words: { width, height, mostHeight, scale } };
}
