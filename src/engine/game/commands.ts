/** Taps on the open prompt. Each names that prompt, so a stale tap is refused. */
export type PromptCommand = { promptId: string } & (
  | { type: 'tapSeat'; seat: number }
  | { type: 'chooseOption'; optionId: string | null }
  | { type: 'countHands'; hands: number }
  /** Confirms the draft; with `optionId`, takes that option at once. */
  | { type: 'answer'; optionId?: string; seats?: number[] }
);

/** The moderator's last word. With `quietly`, a departure sets nothing off. */
export type Correction =
  | { type: 'rename'; seat: number; name: string }
  | { type: 'changeRole'; seat: number; roleId: string }
  | { type: 'swapRoles'; seat: number; other: number }
  | { type: 'eliminate'; seat: number; quietly: boolean }
  | { type: 'sendHome'; seat: number; quietly: boolean }
  | { type: 'revive'; seat: number }
  | { type: 'note'; seat: number | null; text: string }
  | { type: 'endEarly' };

export type Command =
  | PromptCommand
  | Correction
  | { type: 'dayClockRanOut' }
  /** Clears the draft if there is one; otherwise takes back the last action of this phase. */
  | { type: 'undo' }
  /** Returns to the moment before this action. */
  | { type: 'rewind'; actionId: number };
