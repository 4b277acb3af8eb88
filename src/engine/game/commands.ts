import type { PlayerId, SeatSetup } from './record';

/** Confirms the draft. With `optionId` or `players`, it takes those at once. */
export interface AnswerCommand {
  type: 'answer';
  optionId?: string;
  players?: PlayerId[];
}

/** Taps on the open prompt. Each names that prompt, so a stale tap is refused. */
export type PromptCommand = { promptId: string } & (
  | { type: 'tapPlayer'; player: PlayerId }
  | { type: 'chooseOption'; optionId: string | null }
  | { type: 'countHands'; hands: number }
  | AnswerCommand
);

/** A correction of the past. It can be made after the game is over, too. */
export type Mending = (
  | { type: 'changeRole'; player: PlayerId; roleId: string }
  | { type: 'swapRoles'; player: PlayerId; other: PlayerId }
  | { type: 'revive'; player: PlayerId }
) & {
  /** What should have happened, and did not, is left undone. */
  quietly?: boolean;
  /**
   * Brings back everyone else who died of the mistake. Left out, Revive does so,
   * and a corrected card brings back only those whose deaths the table has not heard of.
   */
  othersToo?: boolean;
};

export function isMending(command: Command): command is Mending {
  return command.type === 'changeRole' || command.type === 'swapRoles' || command.type === 'revive';
}

/** The moderator's last word. With `quietly`, a departure sets nothing off. */
export type Correction =
  | Mending
  | { type: 'rename'; player: PlayerId; name: string; personId?: string | null }
  | { type: 'eliminate'; player: PlayerId; quietly: boolean }
  | { type: 'sendHome'; player: PlayerId; quietly: boolean }
  | { type: 'note'; player: PlayerId | null; text: string }
  | { type: 'endEarly' };

export type SeatingChange =
  /** Seats a latecomer, next clockwise from `after`. */
  | { type: 'join'; seat: SeatSetup & { roleId: string }; after: PlayerId }
  | { type: 'changeChairs'; player: PlayerId; other: PlayerId };

export type Command =
  | PromptCommand
  | Correction
  | SeatingChange
  | { type: 'dayClockRanOut' }
  /** Says who made the open accusation; null takes that back. */
  | { type: 'nameAccuser'; player: PlayerId | null }
  /** Changes the house rule from the next night or day on. */
  | { type: 'setPace'; doubleUntil: number | null }
  /**
   * Clears the draft if there is one; otherwise takes back the last action of this phase.
   * With `publicOnly`, it refuses to take back what a board with secrets hidden does not show.
   */
  | { type: 'undo'; publicOnly?: boolean }
  /** Returns to the moment before this action. */
  | { type: 'rewind'; actionId: number };
