// Facts record outcomes, never rules, so a later rule fix leaves a stored game as it was played.
// They hold ids, never words: `narration/` tells them.
import type { Team } from '../../data/types';
import type { LogKey, LogMessage, Speech } from '../messages/message';
import type { PlayerId, SeatSetup, Winner } from './record';
import type { Signal } from './signals';

/** A night is `calls`, then `dawn` until it is confirmed. A day is `morning`, `talk` and `dusk`. */
export const STAGES = ['calls', 'dawn', 'morning', 'talk', 'dusk', 'over'] as const;
export type Stage = (typeof STAGES)[number];

/**
 * - `opening`: its first card has the option `skip`, its second `explain`.
 * - `trigger`: a choice that a death, a verdict or dusk sets off.
 * - `day`: the options `accuse`, `eliminate` and `end-day`, then any day powers.
 * - `defense`: the options `spare`, `eliminate`, `tally` and `end-day`, then any day powers.
 * Where everyone points, both have `point`, which opens a `day` prompt that counts the fingers.
 */
export const PROMPT_KINDS = [
  'opening',
  'nightfall',
  'rollCall',
  'call',
  'dawn',
  'trigger',
  'day',
  'defense',
] as const;
export type PromptKind = (typeof PROMPT_KINDS)[number];

export interface Card {
  roleId: string;
  team: Team;
  wolf: boolean;
}

export interface Identity extends Card {
  /** Roles whose abilities the player has besides their own. */
  gained: string[];
}

/** The card that made an effect, in the hands of `by`, and whose death set it off. Only `causeOf` makes one. */
export interface CardCause {
  by: PlayerId;
  roleId: string;
  death: PlayerId | null;
}

/** For what a vote, a team or the moderator did. */
export const NO_CARD = { by: null, roleId: null, death: null } as const;

export type Cause = CardCause | typeof NO_CARD;

/** A lasting or delayed effect, or something that a power remembers. It outlives its maker. */
export interface Mark {
  id: number;
  kind: string;
  bearer: PlayerId;
  cause: CardCause;
  /** The tick in which it was made, and the last in which it holds. */
  made: number;
  until: number | null;
  value: number | string | boolean | null;
}

/** `wolf` is a wolf hunting apart from the pack. No protection stops `fate`. */
export const ATTACK_KINDS = ['pack', 'wolf', 'strike', 'vote', 'fate'] as const;
export type AttackKind = (typeof ATTACK_KINDS)[number];

export interface Harm {
  kind: AttackKind;
  cause: Cause;
  /** The team held responsible. */
  blame: Team | null;
}

export interface Attack extends Harm {
  id: number;
  target: PlayerId;
  /** Made at night, to land at dawn. */
  night: boolean;
  deed: LogMessage;
  /** The defenders who have had their say on it. */
  asked: CardCause[];
}

export interface Death extends Harm {
  /** Later deaths have higher ids. */
  id: number;
  tick: number;
  stage: Stage;
  /** The player's side at that moment. */
  team: Team;
}

/** A question that waits for the moderator. The card in `cause` asks it. */
export interface Task {
  id: number;
  cause: CardCause;
  /** The player whom it is about. */
  subject: PlayerId;
  /** The attack that waits for the answer. */
  attackId: number | null;
}

export interface Win {
  winner: Exclude<Winner, 'nobody'>;
  cause: Cause;
  reason: LogMessage;
  players: PlayerId[];
}

/** A change of role or side in play. */
export type Conversion =
  | { kind: 'card'; to: Card }
  | { kind: 'wolf'; to: { team: 'werewolf'; wolf: true } }
  | { kind: 'team'; to: { team: Team } }
  | { kind: 'abilities'; to: { gained: string[] } };

/** Names a prompt within its stage. */
export interface StepId {
  kind: PromptKind;
  roleId: string | null;
  /** Tells the opening's cards apart, a role's calls, and a question that was asked `aloud`. */
  name: string | null;
  /** The holder whose turn it is. */
  chooser: PlayerId | null;
}

/** The votes against one player, as the table saw them. */
export interface Hands {
  accused: PlayerId;
  /** All the raised hands. A bare count names few of them in `voters`, or none. */
  hands: number;
  voters: PlayerId[];
}

export interface Ballot extends Hands {
  /** After hidden roles have been weighed. */
  votesFor: number;
  votesAgainst: number;
}

export type Newcomer = Omit<Required<SeatSetup>, 'roleId'>;

/** A card that a correction hands on. Null is the box. */
export interface CardMove {
  roleId: string;
  from: PlayerId | null;
  to: PlayerId | null;
}

/** The part of a game's state that a correction works out afresh. */
export interface MendedState {
  /** Only those who have changed. */
  players: readonly (Identity & { id: PlayerId; dealtRoleId: string | null; death: Death | null })[];
  cast: readonly string[];
  deck: readonly string[];
  marks: readonly Mark[];
  attacks: readonly Attack[];
  tasks: readonly Task[];
  banked: readonly Win[];
  today: {
    accused: PlayerId | null;
    accusations: readonly PlayerId[];
    verdicts: number;
    eliminations: number;
  };
}

type Change =
  | { kind: 'stage'; stage: Stage; round: number }
  /** `heard`: the prompt carried the waiting news and private notes. A day power's role is in `step`. */
  | { kind: 'answered'; step: StepId; awake: PlayerId[]; heard: boolean }
  /** `roleId` is the role at whose call it was shown. */
  | { kind: 'told'; player: PlayerId; roleId: string | null; signal: Signal; misleading: boolean }
  | { kind: 'marked'; mark: Mark; deed: LogMessage | null }
  | { kind: 'unmarked'; ids: number[] }
  | { kind: 'converted'; player: PlayerId; conversion: Conversion; cause: CardCause; told: boolean }
  | { kind: 'explained'; cause: CardCause; text: LogMessage[] }
  | { kind: 'announced'; cause: CardCause; speech: Speech<LogKey>; deed: LogMessage | null }
  | { kind: 'asked'; task: Task }
  | { kind: 'dismissed'; id: number }
  | { kind: 'attacked'; attack: Attack }
  /** The attack has landed, or has been called off. */
  | { kind: 'settled'; id: number }
  /** `survives`: no other attack waits for its target. */
  | { kind: 'stopped'; attack: Attack; cause: CardCause; reason: LogMessage; survives: boolean }
  /** Its target was already out. */
  | { kind: 'wasted'; attack: Attack }
  /** `deed` is null when it was the moderator's doing. */
  | {
      kind: 'died';
      player: PlayerId;
      life: 'dead' | 'left';
      death: Death;
      deed: LogMessage | null;
      quietly: boolean;
    }
  | { kind: 'deathResolved'; player: PlayerId }
  | { kind: 'nobodyDied' }
  | { kind: 'accused'; player: PlayerId }
  /** For the open accusation. It replaces any accuser who was named before. */
  | { kind: 'accuserNamed'; player: PlayerId; accuser: PlayerId | null }
  /** Everyone is asked to point: at anyone, or in a runoff at one of the tied. */
  | { kind: 'pointing'; runoff: PlayerId[] }
  /** It replaces an earlier count for the same player. */
  | { kind: 'pointedAt'; count: Hands }
  | { kind: 'ballot'; ballot: Ballot }
  /** `annulled` gives the day its elimination back. */
  | { kind: 'verdict'; player: PlayerId; verdict: 'eliminated' | 'spared' | 'annulled' }
  | { kind: 'clock' }
  /** It holds from the next night or day. */
  | { kind: 'paced'; doubleUntil: number | null }
  | { kind: 'banked'; win: Win }
  /** Takes back this player's banked wins, in a game from format 1. */
  | { kind: 'unbanked'; player: PlayerId }
  /** With a `reason`, no win ended the game, and `wins` are those that had been banked. */
  | { kind: 'ended'; wins: Win[] | null; reason?: LogMessage }
  /** A roll call found the card. */
  | { kind: 'dealt'; player: PlayerId; card: Card }
  | { kind: 'corrected'; player: PlayerId; card: Card; wrongRoleId: string }
  /** `announced`: the table had heard that the player was out. */
  | { kind: 'revived'; player: PlayerId; announced: boolean }
  /** What the corrections and revivals just before it come to. See `standingEvents`. */
  | {
      kind: 'mended';
      moves: CardMove[];
      /** The events that no longer count. */
      withdrawn: number[];
      /** All the events that don't count for as long as their cards are out of the game. */
      setAside: number[];
      /** The dead whose wrong role or team the table has heard. */
      misnamed: PlayerId[];
      state: MendedState;
    }
  /** A correction came after the ending, so the game is judged again. */
  | { kind: 'reopened'; stage: Stage }
  /** The night goes on from this call, whatever a correction has done to the wake order. */
  | { kind: 'callHeld'; step: StepId }
  | { kind: 'renamed'; player: PlayerId; name: string; oldName: string; personId: string | null }
  /** The newcomer takes the next free id, and the chair clockwise from `after`. */
  | { kind: 'joined'; player: PlayerId; newcomer: Newcomer; card: Card; after: PlayerId }
  | { kind: 'changedChairs'; player: PlayerId; other: PlayerId }
  | { kind: 'note'; player: PlayerId | null; text: string };

export type Fact = Change & {
  /** Its line in the log as format 1 had it, for a fact from a game of that time. */
  literal?: { text: LogMessage; outcome: LogMessage | null };
};

export type FactOf<Kind extends Fact['kind']> = Extract<Fact, { kind: Kind }>;
