// What a role or a mark can plug into. The core calls these and knows no role.
import type { Role } from '../../data/types';
import type { KeyWith, LogMessage, Message, NamedBy, PlainKey, Speech } from '../messages/message';
import type { MarkContext, RoleContext } from './context';
import type { Attack, Ballot, Mark, Win } from './facts';
import type { HouseRules, PlayerId } from './record';

export interface Rulebook {
  powersOf(role: Role): readonly Power[];
  marks: ReadonlyMap<string, MarkRule>;
}

/** Why a player can't be picked after those already picked, or null. */
export type Bar = (actor: RoleContext, player: PlayerId, picked: readonly PlayerId[]) => Message | null;

export interface Targets {
  /** One when left out. */
  count?(actor: RoleContext): number;
  /** All of them or none. */
  exact?: boolean;
  /** The player may pick themselves. */
  self?: boolean;
  bar?: Bar;
}

/** Something that lasts one game. It is declared by its two messages, `NAME.spent` and `NAME.used`. */
export type Use = NamedBy<'', '.used'>;

export interface Choice {
  id: string;
  label: PlainKey | KeyWith<'actor'>;
  icon?: string;
  /** How the player shows that this is their choice. */
  sign?: PlainKey;
  /** It is offered only where the deck has such a card. */
  needs?(card: Role): boolean;
  targets?: Targets;
  /** Choices with the same use share it. */
  once?: Use;
  /** The mark that it puts on its targets. */
  leaves?: MarkRule;
  /** Barred on a first night without killing. */
  lethal?: boolean;
  /** Whom a lethal choice can kill; anyone, when left out. */
  harms?(actor: RoleContext, target: PlayerId): boolean;
  barred?(actor: RoleContext): Message | null;
  /** A question that has no targets gets its subject as the one player. */
  act(actor: RoleContext, targets: readonly PlayerId[]): void;
}

export interface Call {
  /** Saved games know a call by its role, and by this name where a role has several. */
  name?: string;
  /** The role that the call goes by, when several roles share it. */
  sharedAs?: string;
  /** Who is addressed, when that is not the role's holders. */
  title?: PlainKey;
  /** Read while eyes are still closed. */
  lead?: PlainKey;
  /** Fixed words, so that they can't give anything away. */
  say: Speech | null;
  /** Read the first time that `say` is: how to answer, and what the moderator's signs mean. */
  signs?: readonly PlainKey[];
  /** Read instead on a first night without killing, when every choice is lethal. */
  sayInTruce?: PlainKey;
  /** What the moderator should do or signal. */
  hint: PlainKey;
  /** Every night when left out. */
  nights?: readonly number[];
  under?(rules: HouseRules): boolean;
  /** The holders are addressed as a group, and make one choice between them. */
  together?: boolean;
  /** Nothing can thwart it. */
  certain?: boolean;
  /** Who opens their eyes, when that is not the holders. */
  wakers?(actor: RoleContext): PlayerId[];
  /** Why there is nothing to do tonight. */
  idle?(actor: RoleContext): Message | null;
  /** What they learn on waking. */
  show?(actor: RoleContext): void;
  choices?: readonly Choice[];
  pass?(actor: RoleContext): void;
}

export interface Question {
  /** Read aloud, if anything is. */
  say?(actor: RoleContext, subject: PlayerId): Speech | null;
  /** The words of `say`, for the role guide, where they only address the holder. */
  address?: KeyWith<'actor'>;
  hint: KeyWith<'actor' | 'role'>;
  /** The hint as the role guide has it, with no player. */
  guide: KeyWith<'role'>;
  choices: readonly Choice[];
  passLabel: PlainKey;
}

export interface Defense<T> {
  /** From `DEFENSE_RANK`. Only the first that applies is used. */
  rank: number;
  applies(actor: T, attack: Attack): boolean;
  /** Stops the attack and says why. When left out, the role's question is asked instead. */
  stop?(actor: T, attack: Attack): LogMessage;
}

export interface Claim extends Win {
  /** From `WIN_RANK`. */
  rank: number;
}

/** Why another role's power comes to nothing. If the table knows, its call takes no choice at all. */
export interface Thwart {
  why: LogMessage;
  known: boolean;
}

export type VoteCount = Pick<Ballot, 'votesFor' | 'votesAgainst'>;

/** What a role does to a vote. Each kind is explained by its message, `log.vote.KIND`. */
export type VoteRule =
  /** The voter must vote as the role's holder does. */
  | { kind: 'copies'; voter: PlayerId }
  /** The voter's own vote is never one to eliminate. */
  | { kind: 'spares'; voter: PlayerId }
  | { kind: 'doubles'; voter: PlayerId }
  /** A vote from nobody's hand, on an accusation. */
  | { kind: 'addsFor' | 'addsAgainst' };

export type Amount =
  | 'packVictims'
  | 'sideVictims'
  | 'seerChecks'
  | 'eliminations'
  | 'votesOwed'
  | 'clockLimitMs'
  | 'huntSeconds';
export type Moment = 'nightEnd' | 'dusk';
export type PlayerMoment = 'death' | 'accusation' | 'spared' | 'hunted';
/** `verdict` comes only when the vote is on the holder. */
export type Occasion = 'hunt' | 'dawn' | 'day' | 'vote' | 'verdict';

export type Hooks<T> = { [K in Moment]?: (actor: T) => void } & {
  [K in PlayerMoment]?: (actor: T, player: PlayerId) => void;
} & { [K in Amount]?: (actor: T, amount: number) => number } & {
  checked?(actor: T, target: PlayerId, checker: PlayerId): void;
  defense?: Defense<T>;
  /** `layer` is from `DISGUISE_LAYER`. */
  disguise?: { layer: number; looksWolf(actor: T, target: PlayerId, soFar: boolean): boolean };
  thwart?(actor: T, other: RoleContext): Thwart | null;
  /** For the moderator alone. */
  reminder?(actor: T, occasion: Occasion): Message | null;
  /** For the table, at dawn and through the day. */
  notice?(actor: T): Speech | null;
  ballot?(actor: T): VoteRule | null;
  claim?(actor: T): Claim | null;
  /** Holds up a team's win. */
  veto?(actor: T, claim: Claim): boolean;
  /** Changes who wins an ending. `order` is from `AMEND_ORDER`. */
  amend?: { order: number; ending(actor: T, claims: Claim[]): Claim[] };
};

export type Power = Hooks<RoleContext> & {
  call?: Call;
  /** Whether the holder answers `call` tonight; always, when left out. */
  wakes?(actor: RoleContext): boolean;
  question?: Question;
  /** Offered on the day card while it can be used. */
  dayChoice?: Choice;
  /** Goes on working once its holder is out. */
  posthumous?: boolean;
  /** Part of what the role is, not an ability that another player could gain. */
  innate?: boolean;
  /** May pass any dead player's role or abilities to its holder, unknown to the table. */
  inherits?: boolean;
  /** May come to hold this role, unknown to the table. */
  heirTo?: string;
  /** Takes over from a dead player, once the dying is done. */
  succeed?(actor: RoleContext, dead: PlayerId): void;
  /** A sign that another role's call needs once this card is in the deck. One `onMeeting` can't wait out a truce. */
  teaches?: { roleId: string; sign: PlainKey; onMeeting?: boolean };
  houseRule?: keyof HouseRules;
  /** Needs a card set aside at the deal. */
  usesSpareCard?: boolean;
};

export type MarkRule = Hooks<MarkContext> & {
  /** Saved games know the mark by this. */
  kind: string;
  /** What a stored mark's value must be, for a mark that reads it. */
  value?: 'player' | 'role' | 'use' | readonly Mark['value'][];
  /** The mark has its explanation's audience. With no badge, it is shown to nobody. */
  badge?: { label: PlainKey; icon?: string; explain(maker: MarkContext): Message };
  /** It means nothing without its maker's card, so it goes when a correction takes that card away. */
  needsCard?: boolean;
  protects?: boolean;
  voteless?: boolean;
  /** Away from the table by day. */
  absent?: boolean;
};
