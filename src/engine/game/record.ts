// A game as it is stored. A change to these shapes, or to `Fact`, is a change of the saved format.
import type { Role, Team } from '../../data/types';
import type { Card, Fact } from './facts';

export interface HouseRules {
  firstNightKill: boolean;
  witchUses: 'one' | 'one-each';
  guardSelf: boolean;
  tannerEndsGame: boolean;
  reveal: 'role' | 'team' | 'none';
  callDeadRoles: boolean;
  /** While more than this many live as a night or day begins, it has one more victim or vote. */
  doubleUntil: number | null;
  voting: 'majority' | 'plurality';
  witchSeesVictim: boolean;
}

export const DEFAULT_HOUSE_RULES: HouseRules = {
  firstNightKill: true,
  witchUses: 'one',
  guardSelf: false,
  tannerEndsGame: true,
  reveal: 'role',
  callDeadRoles: true,
  doubleUntil: null,
  voting: 'majority',
  witchSeesVictim: true,
};

export const DEAL_MODES = ['quick', 'noCards', 'scan', 'rollCall'] as const;
export type DealMode = (typeof DEAL_MODES)[number];

/** The time that the table has, from the start of the game, and the clocks that take the place of the settings'. */
export interface TimePlan {
  minutes: number;
  dayMs: number;
  nightMs: number;
  defenseMs: number;
}
export type Phase = 'setup' | 'night' | 'dawn' | 'day' | 'over';

/** Players are numbered from 0 as they enter a game. The number says nothing of where they sit now. */
export type PlayerId = number;

export interface SeatSetup {
  name: string;
  /** Null in a roll call, until the moderator has found the card's holder. */
  roleId: string | null;
  photoId: string | null;
  cardCode: string | null;
  personId?: string | null;
}

/** All that a game needs from outside, copied in when it begins. */
export interface GameSetup {
  id: string;
  deckId: string | null;
  deckName: string | null;
  mode: DealMode;
  /** The deck, one card a seat, in any order. */
  roleIds: string[];
  /** The card set aside for a role that learns its true one later; see `drawSpareCard`. */
  spareRoleId: string | null;
  /** The moderator's own roles that this game uses. */
  customRoles: Role[];
  rules: HouseRules;
  /** Clockwise, as the game began. Each player's id is their place in this list. */
  seats: SeatSetup[];
  seed: number;
  startedAt: string;
  /** The one part that can be replaced during the game, as no rule reads it. */
  plan?: TimePlan;
  /** The cards that a roll call finds at their own first calls, as `startGame` works out. It asks hands of the rest. */
  foundAwake?: string[];
}

export interface RecordedSetup extends GameSetup {
  /** What each card meant when the game began, whatever the catalog says later. */
  deal: Card[];
}

export type EventType =
  'wake' | 'target' | 'protect' | 'inspect' | 'eliminate' | 'revive' | 'ability' | 'note';

export interface GameEvent {
  /** The event's index in its game. */
  seq: number;
  /** Shared by all that one command set off. */
  actionId: number;
  round: number;
  phase: Phase;
  type: EventType;
  actor: PlayerId | null;
  target: PlayerId | null;
  /** Plain JSON. */
  fact: Fact;
  createdAt: string;
}

/** What the moderator has tapped at the open prompt and not yet confirmed. */
export interface Draft {
  optionId: string | null;
  /** The picks; in a tally, the voters who were named. */
  players: PlayerId[];
  /** Raised hands in a tally, named or not. */
  hands: number;
}

export const EMPTY_DRAFT: Draft = { optionId: null, players: [], hands: 0 };

export interface GameRecord {
  setup: RecordedSetup;
  /** A command keeps the identity of every event that it leaves in place. */
  events: readonly GameEvent[];
  draft: Draft;
}

export type Winner = Exclude<Team, 'neutral'> | 'lovers' | 'solo' | 'nobody';

/** How a game went for one player. */
export interface PlayerResult {
  /** Their side at the end. */
  team: Team;
  dealtRoleId: string | null;
  won: boolean;
  diedFirst: boolean;
}

export interface PlayerSummary extends Required<SeatSetup> {
  id: PlayerId;
  alive: boolean;
  statuses: string[];
  /** Null unless the game was played to its end. */
  result: PlayerResult | null;
}

/** What the events add up to, for lists and for the Game and Player rows. */
export interface GameSummary {
  phase: Phase;
  round: number;
  stepIndex: number;
  /** Null while the game runs, and when it was ended early. */
  winner: Winner | null;
  /** The role of a solo winner. */
  winnerRoleId: string | null;
  endedAt: string | null;
  /** Clockwise, as they sit now. */
  players: PlayerSummary[];
}
