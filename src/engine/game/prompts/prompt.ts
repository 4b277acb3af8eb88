import type { Role } from '../../../data/types';
import type { Line } from '../facts';

/**
 * - `opening`: its first card has the option `skip`, its second `explain`.
 * - `trigger`: a choice that a death, a verdict or dusk sets off.
 * - `day`: the options `accuse`, `eliminate` and `end-day`, then any day powers.
 * - `defense`: the options `spare`, `eliminate`, `tally` and `end-day`, then any day powers.
 */
export type PromptKind =
  'opening' | 'nightfall' | 'rollCall' | 'call' | 'dawn' | 'trigger' | 'day' | 'defense';

export interface SeatPick {
  count: number;
  exact: boolean;
  barred(seat: number, picked: readonly number[]): string | null;
}

/** One way to answer a prompt. */
export interface Offer {
  id: string;
  label: string;
  icon?: string;
  /** The role that a day power belongs to. */
  role?: Role;
  barred?: string | null;
  pick?: SeatPick;
  /** Takes a count of raised hands. */
  countsHands?: boolean;
  confirmLabel?(seats: readonly number[], hands: number): string;
  act(seats: readonly number[], hands: number): void;
}

/** What the game waits for. Its functions act on the table that it was made for. */
export interface Prompt {
  kind: PromptKind;
  /** Recorded as answered. */
  steps: string[];
  role?: Role;
  title: string;
  icon: string;
  progress?: { step: number; of: number };
  say: string[];
  sayAfter?: string;
  notes: readonly Line[];
  /** It shows the waiting news and asides, so answering it clears them. */
  carriesNews?: boolean;
  awake?: number[];
  pretend?: boolean;
  decoy?: boolean;
  /** For the log. */
  text?: string;
  offers: Offer[];
  /** Why the prompt can't be answered with nothing chosen. */
  demand?: string;
  /** The label and the effect of an answer with nothing chosen. */
  passLabel: string;
  pass?(): void;
  /** What happens whatever the answer. */
  open?(): void;
}
