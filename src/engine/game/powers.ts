// What a role or a mark can plug into. The core calls these and knows no role.
import type { RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import type { Attack, Fact, Mark, Win } from './facts';
import type { GameSetup, HouseRules } from './record';
import type { GameState } from './state';

export interface Rulebook {
  powersOf(role: Role): readonly Power[];
  marks: ReadonlyMap<string, MarkRule>;
}

/** The game while one command is worked out: each fact that is recorded moves `state` on. */
export interface Table {
  readonly setup: GameSetup;
  readonly roles: RoleIndex;
  readonly rulebook: Rulebook;
  readonly state: GameState;
  record(fact: Fact): void;
}

/** One player using one role. */
export interface Turn {
  table: Table;
  self: number;
  role: Role;
}

/** A mark at work: `self` and `role` made it, and `mark.seat` bears it. */
export interface MarkTurn extends Turn {
  mark: Mark;
}

/** Why a seat can't be picked after those already picked, or null. */
export type Bar = (turn: Turn, seat: number, picked: readonly number[]) => string | null;

export interface Targets {
  /** One when left out. */
  count?(turn: Turn): number;
  /** All of them or none. */
  exact?: boolean;
  /** The player may pick themselves. */
  self?: boolean;
  bar?: Bar;
}

export interface Choice {
  id: string;
  label: string;
  icon?: string;
  targets?: Targets;
  /** Names a use that lasts one game; choices with the same name share it. */
  once?: string;
  /** Barred on a first night without killing. */
  lethal?: boolean;
  barred?(turn: Turn): string | null;
  /** A question that has no targets gets its subject as the one seat. */
  act(turn: Turn, seats: readonly number[]): void;
}

export interface Call {
  /** The role that the call goes by, when several roles share it. */
  sharedAs?: string;
  /** Who is addressed; the role's name when left out. */
  title?: string;
  /** Read while eyes are still closed. */
  lead?: string;
  /** Read aloud. Fixed text, so that it can't give anything away. */
  say: string;
  /** Read instead on a first night without killing, when every choice is lethal. */
  sayInTruce?: string;
  /** What the moderator should do or signal. */
  hint: string;
  /** Every night when left out. */
  nights?: readonly number[];
  under?(rules: HouseRules): boolean;
  /** The holders make one choice between them. */
  together?: boolean;
  /** Nothing can thwart it. */
  certain?: boolean;
  /** Who opens their eyes, when that is not the holders. */
  audience?(turn: Turn): number[];
  /** Why there is nothing to do tonight. */
  idle?(turn: Turn): string | null;
  /** What they learn on waking. */
  show?(turn: Turn): void;
  choices?: readonly Choice[];
  pass?(turn: Turn): void;
}

export interface Question {
  /** Read aloud, if anything is. */
  say(turn: Turn, subject: number): string | null;
  /** The same words for the guide, where they depend on nothing but who is addressed. */
  sayTo?(name: string): string;
  hint: string;
  choices: readonly Choice[];
  passLabel: string;
}

export interface Defense<T> {
  /** From `DEFENSE_RANK`. Only the first that applies is used. */
  rank: number;
  applies(turn: T, attack: Attack): boolean;
  /** Stops the attack and says why. When left out, the role's question is asked instead. */
  stop?(turn: T, attack: Attack): string;
}

export interface Claim extends Win {
  /** From `WIN_RANK`. */
  rank: number;
}

/** Why another role's power comes to nothing. If the table knows, its call takes no choice at all. */
export interface Thwart {
  why: string;
  known: boolean;
}

export interface VoteCount {
  votesFor: number;
  votesAgainst: number;
}

export type Amount = 'packVictims' | 'sideVictims' | 'seerChecks' | 'eliminations' | 'clockLimitMs';
export type Moment = 'nightEnd' | 'dusk';
export type SeatMoment = 'death' | 'accusation' | 'spared' | 'hunted';
export type Occasion = 'hunt' | 'day' | 'vote';

export type Hooks<T> = { [K in Moment]?: (turn: T) => void } & {
  [K in SeatMoment]?: (turn: T, seat: number) => void;
} & { [K in Amount]?: (turn: T, amount: number) => number } & {
  checked?(turn: T, target: number, checker: number): void;
  defense?: Defense<T>;
  /** `layer` is from `DISGUISE_LAYER`. */
  disguise?: { layer: number; looksWolf(turn: T, target: number, soFar: boolean): boolean };
  thwart?(turn: T, actor: Turn): Thwart | null;
  /** For the moderator alone. */
  reminder?(turn: T, occasion: Occasion): string | null;
  /** For the table, at dawn and through the day. */
  notice?(turn: T): string | null;
  /** `watch` gives the voters whose own hands `recount` must know. */
  ballot?: { watch(turn: T): number[]; recount(turn: T, raised: readonly number[]): VoteCount };
  claim?(turn: T): Claim | null;
  /** Holds up a team's win. */
  veto?(turn: T, claim: Claim): boolean;
  /** Changes who wins an ending. `order` is from `AMEND_ORDER`. */
  amend?: { order: number; ending(turn: T, claims: Claim[]): Claim[] };
};

export type Power = Hooks<Turn> & {
  call?: Call;
  /** Whether the holder answers `call` tonight; always, when left out. */
  wakes?(turn: Turn): boolean;
  question?: Question;
  /** Offered on the day card while it can be used. */
  dayChoice?: Choice;
  /** Goes on working once its holder is out. */
  posthumous?: boolean;
  /** Part of what the role is, not an ability that another player could gain. */
  innate?: boolean;
  houseRule?: keyof HouseRules;
  /** Needs a card set aside at the deal. */
  usesSpareCard?: boolean;
};

export type MarkRule = Hooks<MarkTurn> & {
  kind: string;
  badge?: { label: string; icon?: string; open?: boolean; explain(turn: MarkTurn): string };
  protects?: boolean;
  voteless?: boolean;
  /** Away from the table by day. */
  absent?: boolean;
};
