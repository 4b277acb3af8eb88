import type { MessageKey } from './messages/en';

export const TEAMS = ['village', 'werewolf', 'vampire', 'neutral'] as const;
export type Team = (typeof TEAMS)[number];

export const ABILITIES = ['none', 'kill', 'protect', 'inspect', 'seeAll', 'revenge', 'other'] as const;
export type Ability = (typeof ABILITIES)[number];

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const GAME_LENGTHS = ['short', 'medium', 'long'] as const;
export type GameLength = (typeof GAME_LENGTHS)[number];

/** How much the village can learn. */
export const INFORMATION_LEVELS = ['low', 'normal', 'high'] as const;
export type Information = (typeof INFORMATION_LEVELS)[number];

export const CUSTOM_POWERS = ['none', 'kill', 'protect', 'inspect', 'mark', 'revenge'] as const;
export const CUSTOM_WAKINGS = ['never', 'first-night', 'every-night'] as const;

/** What a moderator chose for a role of their own. */
export interface CustomRules {
  /** Kill, protect, inspect and mark need a role that wakes. */
  power: (typeof CUSTOM_POWERS)[number];
  wakes: (typeof CUSTOM_WAKINGS)[number];
  /** Read aloud after "…, open your eyes." */
  words: string;
}

/** A role that the deck should also hold. A null `roleId` means any wolf. */
export interface RoleNeed {
  roleId: string | null;
  count: number;
}

export interface Role {
  id: string;
  name: string;
  team: Team;
  weight: number;
  /** The place of the role's own call; for a pack wolf without one, the pack's. */
  nightOrder: number | null;
  firstNightOnly: boolean;
  ability: Ability;
  setIds: string[];
  description: string;
  /** Its emblem: `emblem:` and a name from game-icons.net. */
  icon: string;
  /** Counts as a wolf at the deal. */
  wolf: boolean;
  /** The most copies that one deck may hold. */
  maxCopies: number;
  needs: RoleNeed[];
  difficulty: Difficulty;
  /** Below zero the role shortens a game; above zero it lengthens one. */
  lengthEffect: number;
  /** Only those that its powers can’t show. `mechanismsOf` gives them all. */
  mechanisms: string[];
  automation: 'full' | 'observed' | 'reminder';
  custom?: CustomRules;
}

export interface CardSet {
  id: string;
  label: Extract<MessageKey, `cardSet.${string}`>;
  scannable: boolean;
  /** Playable by itself; an expansion is not. */
  core: boolean;
  /** The sets whose cards are in this box, as named in `Role.setIds`. */
  holds: string[];
}

export interface Deck {
  id: string;
  name: string;
  playerCount: number;
  targetBalance: number;
  length: GameLength;
  difficulty: Difficulty;
  information: Information;
  showRoleInfo: boolean;
  requiredRoleIds: string[];
  roleIds: string[];
  balance: number;
  createdAt: string;
  updatedAt: string;
}

export interface Size {
  width: number;
  height: number;
}

export interface CardCount {
  role: Role;
  count: number;
}
