import type { Role } from '../../../data/types';
import type { Message, Speech } from '../../messages/message';
import type { GameSnapshot } from '../context';
import type { PromptKind, StepId } from '../facts';
import type { Line } from '../narration/lines';
import type { Draft, PlayerId } from '../record';

export interface PlayerPick {
  count: number;
  exact: boolean;
  barred(player: PlayerId, picked: readonly PlayerId[]): Message | null;
}

/** A draft as it is confirmed. */
export type Answer = Draft;

/** One way to answer a prompt. It is shown to its label's audience. */
export interface Offer {
  id: string;
  label: Message;
  icon?: string;
  /** The role that a day power belongs to. */
  role?: Role;
  barred?: Message | null;
  pick?: PlayerPick;
  /** Takes a count of the hands against a player, and its picks name them. */
  countsHands?: { against: PlayerId; most: number };
  /** It is chosen by a tap on this player, and has no button. */
  tile?: PlayerId;
  confirmLabel?(draft: Draft): Message;
  act(answer: Answer): void;
}

/** A prompt's words. */
export interface Script {
  title: Message;
  icon: string;
  progress?: { step: number; of: number };
  say: Speech[];
  sayAfter?: Speech;
  /** The time allowed for the choice. */
  seconds?: number;
  notes: Line[];
  /** Stands in for the notes in the table's view. Only what the table knows may decide it. */
  cover?: Message;
  /** The label of an answer with nothing chosen. */
  passLabel: Message;
}

/** What the game waits for. Its functions act on the context that it was made for. */
export interface Prompt {
  step: StepId;
  role?: Role;
  /** Only a view asks for this, so a bot's game spends nothing on words. */
  script(): Script;
  /** It shows the waiting news and private notes, so answering it clears them. */
  carriesNews?: boolean;
  awake?: PlayerId[];
  pretend?: boolean;
  decoy?: boolean;
  offers: Offer[];
  /** Why the prompt can't be answered with nothing chosen. */
  demand?: Message;
  /** The effect of an answer with nothing chosen. */
  pass?(): void;
  /** What happens whatever the answer. */
  open?(): void;
}

/** The step of a prompt that is no role's. */
export function tableStep(kind: PromptKind, name: string | null = null): StepId {
  return { kind, roleId: null, name, chooser: null };
}

export function wasAnswered({ state }: GameSnapshot, kind: PromptKind, name: string | null = null): boolean {
  return state.answered.some(({ step }) => step.kind === kind && step.name === name);
}
