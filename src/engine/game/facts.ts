// Facts record outcomes, never rules, so a later rule fix leaves a stored game as it was played.
import type { Team } from '../../data/types';

/** A night is `calls`, then `dawn` until it is confirmed. A day is `morning`, `talk` and `dusk`. */
export type Stage = 'calls' | 'dawn' | 'morning' | 'talk' | 'dusk' | 'over';

/** A lasting or delayed effect, or something that a power remembers. It outlives its maker. */
export interface Mark {
  id: number;
  kind: string;
  seat: number;
  by: number;
  roleId: string;
  /** The tick in which it was made, and the last in which it holds. */
  made: number;
  until: number | null;
  /** Made by a death, so that a revival takes it back. */
  posthumous: boolean;
  value: number | string | boolean | null;
}

/** `wolf` is a wolf hunting apart from the pack. No protection stops `fate`. */
export type AttackKind = 'pack' | 'wolf' | 'strike' | 'vote' | 'fate';

export interface Cause {
  kind: AttackKind;
  by: number | null;
  roleId: string | null;
  /** The team held responsible. */
  blame: Team | null;
}

export interface Attack extends Cause {
  id: number;
  target: number;
  /** Made at night, to land at dawn. */
  night: boolean;
  text: string;
  /** The defenders who have had their say on it. */
  asked: string[];
}

export interface Death extends Cause {
  tick: number;
  stage: Stage;
  /** The player's side at that moment. */
  team: Team;
}

/** A role's question that waits for the moderator. */
export interface Task {
  id: number;
  seat: number;
  roleId: string;
  /** The player whom it is about. */
  subject: number;
  /** The attack that waits for the answer. */
  attackId: number | null;
}

export type Winner = Exclude<Team, 'neutral'> | 'lovers' | 'solo' | 'nobody';

export interface Win {
  winner: Winner;
  roleId: string | null;
  title: string;
  reason: string;
  seats: number[];
}

/** What to signal to the players who are awake. */
export interface Signal {
  /** A yes or no, a role id or a phrase, or seats. */
  value: boolean | string | number[];
  icon: string;
  /** "Thumbs up" */
  gesture: string;
  /** "Ann is a wolf." */
  meaning: string;
}

export interface Identity {
  name: string;
  /** Null until a roll call has found it. */
  dealtRoleId: string | null;
  roleId: string;
  team: Team;
  wolf: boolean;
  /** Roles whose abilities the player has besides their own. */
  gained: string[];
}

type Change =
  | { kind: 'stage'; stage: Stage; round: number }
  | { kind: 'answered'; steps: string[]; awake: number[]; heard: boolean }
  | { kind: 'remark'; seat: number | null }
  | { kind: 'note'; seat: number | null }
  | { kind: 'told'; seat: number; about: number | null; signal: Signal }
  | { kind: 'marked'; mark: Mark }
  | { kind: 'unmarked'; ids: number[] }
  | { kind: 'attacked'; attack: Attack }
  | { kind: 'settled'; id: number }
  | { kind: 'died'; seat: number; life: 'dead' | 'left'; death: Death; quietly: boolean }
  | { kind: 'mourned'; seat: number }
  | { kind: 'revived'; seat: number }
  | { kind: 'changed'; seat: number; to: Partial<Identity> }
  | { kind: 'asked'; task: Task }
  | { kind: 'dismissed'; id: number }
  | { kind: 'accused'; seat: number }
  | { kind: 'verdict'; seat: number; eliminations: number }
  | { kind: 'clock' }
  | { kind: 'banked'; wins: Win[] }
  | { kind: 'ended'; wins: Win[] | null };

/** Words about a fact. A player's name stands in them as `who(seat)`. */
export interface Line {
  text: string;
  outcome?: string;
  /** Gives the line its icon and color, unless `icon` does. */
  roleId?: string | null;
  icon?: string;
}

export interface Telling extends Partial<Line> {
  /** News for the table, read at the next prompt at which eyes are open. */
  say?: string;
  /** The line also goes on the moderator's private card. */
  aside?: boolean;
  /** The table knows what the line says. */
  open?: boolean;
}

export type Fact = Change & Telling;
