// What the screens draw. All text is final, with names filled in.
import type { Role, Team } from '../../data/types';
import type { Signal } from '../game/facts';
import type { PromptKind } from '../game/prompts/prompt';
import type { Phase, Winner } from '../game/record';

/** A line that only the moderator may see. */
export interface SecretLine {
  icon: string;
  team: Team | null;
  text: string;
  /** A short verdict to set in bold after the text: "Cy lives." */
  outcome: string | null;
}

export interface Badge {
  kind: string;
  icon: string;
  team: Team | null;
  label: string;
  explanation: string;
  /** Gone while secrets are hidden. */
  secret: boolean;
}

export interface TileView {
  seat: number;
  name: string;
  photoId: string | null;
  /** Secret. Null until a roll call has found it. */
  role: Role | null;
  /** Secret. The side that the player is on now. */
  team: Team | null;
  life: 'alive' | 'dead' | 'left';
  /** Secret. Died tonight, and the table has not been told yet. */
  unannounced: boolean;
  badges: Badge[];
  accused: boolean;
  /** Secret. Has their eyes open for this prompt. */
  awake: boolean;
  /** Secret unless the prompt's chosen option is public. */
  picked: boolean;
  /** Secret. Why the open pick can't take this seat. */
  barred: string | null;
}

export interface OptionView {
  id: string;
  label: string;
  icon: string | null;
  /** Choosing it opens a pick of seats or a tally; otherwise it is a whole answer. */
  needsInput: boolean;
  chosen: boolean;
  /** Why it can't be chosen now. */
  barred: string | null;
  /** Its label gives a role away. */
  secret: boolean;
}

export type { PromptKind, Signal };

export interface TallyView {
  hands: number;
  maxHands: number;
  /** Secret. Players whose own hand changes the count; `tapSeat` toggles one. */
  watched: { seat: number; question: string; raised: boolean }[];
  /** Secret, as they include the weight of hidden roles. */
  votesFor: number;
  votesAgainst: number;
  eliminates: boolean;
}

export interface PromptView {
  id: string;
  kind: PromptKind;
  /** The role being called; with `title`, `icon` and `say`, it names that role. */
  role: Role | null;
  title: string;
  icon: string;
  /** Among tonight's calls. */
  progress: { step: number; of: number } | null;
  /** Sentences to read aloud. */
  say: string[];
  /** To read once the choice is made: "Seer, close your eyes." */
  sayAfter: string | null;
  secrets: SecretLine[];
  /** Secret. Follows the draft, so it shows before the answer is confirmed. */
  signals: Signal[];
  /** Empty when the prompt is a plain pick, or needs only Next. */
  options: OptionView[];
  /** Present while tapping a tile picks it. At night the first tap also chooses the option that fits. */
  pick: { count: number; picked: number } | null;
  tally: TallyView | null;
  /** Secret. Nobody wakes for this call. */
  pretend: boolean;
  /** Secret. Nobody can act: taps are taken as usual and change nothing. `secrets` suggests a pause. */
  decoy: boolean;
  /** The label of a plain `answer`: "Next", "No choice", "Confirm", "Accuse Ann", "End day". */
  confirmLabel: string;
  /** Why a plain `answer` would be refused: "Pick one more player." */
  unfinished: string | null;
}

export interface DayView {
  /** Raised hands that eliminate, as the table knows it. */
  votesNeeded: number;
  /** Verdicts to eliminate so far today. */
  eliminations: number;
  /** Secret. */
  eliminationsLeft: number;
  /** Public: "Cy is silenced." */
  notices: string[];
  /** The longest that a role lets the discussion clock be. */
  clockLimitMs: number | null;
}

export interface WinView {
  title: string;
  reason: string;
  icon: string;
  team: Team;
  seats: number[];
}

export interface EndingView {
  /** Null when the moderator ended the game early. */
  winner: Winner | null;
  headline: string;
  /** The last deaths and the result, to read aloud. */
  say: string[];
  /** The wins that ended the game, then those banked along the way. */
  wins: WinView[];
}

export interface BoardView {
  phase: Phase;
  round: number;
  alive: number;
  /** A tile that a command left unchanged keeps its identity, for `memo`. */
  tiles: TileView[];
  /** Null once the game is over. */
  prompt: PromptView | null;
  day: DayView | null;
  ending: EndingView | null;
  canUndo: boolean;
}

export interface LogEntry extends SecretLine {
  seq: number;
  /** For `rewind`; null when there is no earlier moment. */
  actionId: number | null;
  round: number;
  phase: Phase;
  /** The start of a phase: "Night 2". */
  heading: boolean;
  /** The table has not heard this. */
  secret: boolean;
}

/** For a player's sheet and "Who's who". */
export interface PlayerView {
  tile: TileView;
  /** The card as dealt, when the player now holds another. */
  dealtRole: Role | null;
  /** Roles whose abilities the player has gained. */
  gainedRoles: Role[];
}

export interface RecapChapter {
  /** "Night 2" */
  title: string;
  phase: 'night' | 'day';
  lines: SecretLine[];
}

/** What a command would do, to show before it is confirmed. */
export interface Forecast {
  refusal: string | null;
  lines: SecretLine[];
  /** The headline, when it would end the game. */
  ending: string | null;
}

/** A role's part in the night, for the role guide. */
export interface RoleScript {
  /** "Every night, with the pack" */
  wakes: string;
  /** Its night calls, then what the board asks about it. `say` is null where no set words are read. */
  calls: { say: string | null; signal: string }[];
}

export interface NightOrderEntry {
  roleId: string;
  /** "Werewolves" */
  title: string;
  firstNightOnly: boolean;
}
