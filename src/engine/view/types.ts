// What the screens draw. A view holds only what its viewer may know, so a screen can't show a secret by mistake.
// A field marked "Secret" is null, false or empty in the table's view.
import type { CardCount, Role, Team } from '../../data/types';
import type { Identity, PromptKind, Win } from '../game/facts';
import type { VoteCount } from '../game/powers';
import type { Phase, PlayerId, Winner } from '../game/record';
import type { Signal } from '../game/signals';
import type { Player, Pointing } from '../game/state';
import type { Phrase } from '../messages/phrase';

export interface LineView {
  icon: string;
  team: Team | null;
  text: Phrase;
  /** A short verdict to set in bold after the text: "Cy lives." */
  outcome: Phrase | null;
}

export interface Badge {
  kind: string;
  icon: string;
  /** Null for a mark that the table knows of, or will at dawn. */
  team: Team | null;
  label: Phrase;
  explanation: Phrase;
}

export interface TileView {
  id: PlayerId;
  /** Where the player sits now, counting clockwise from 1. */
  seat: number;
  name: string;
  photoId: string | null;
  /** Secret. Null until a roll call has found it. */
  role: Role | null;
  /** Secret. The side that the player is on now. */
  team: Team | null;
  /** Secret. Counts as a wolf now. */
  wolf: boolean;
  /** Secret. The card as dealt, when the player now holds another. */
  dealtRole: Role | null;
  /** Secret. Roles whose abilities the player has gained. */
  gainedRoles: Role[];
  life: Player['life'];
  /** Secret. Died tonight, and is alive as far as the table knows. */
  unannounced: boolean;
  badges: Badge[];
  accused: boolean;
  /** Has been accused today, now or earlier. */
  accusedToday: boolean;
  /** Is named in the open tally. */
  handUp: boolean;
  /** The hands counted against this player so far, while everyone points. */
  votes: number | null;
  /** Secret. Has their eyes open for this prompt. */
  awake: boolean;
  /** Secret. The moderator must point to them, or tap them, at this prompt. */
  pointedAt: boolean;
  picked: boolean;
  /** Why the open pick or tally can't take this player. Mostly secret. */
  barred: Phrase | null;
}

export interface OptionView {
  id: string;
  label: Phrase;
  icon: string | null;
  /** Choosing it opens a pick of players or a tally; otherwise it is a whole answer. */
  needsInput: boolean;
  chosen: boolean;
  /** Why it can't be chosen now. */
  barred: Phrase | null;
}

export interface TallyView extends VoteCount {
  target: PlayerId;
  /** "Count votes", "Who points at Bo?" */
  title: Phrase;
  hands: number;
  maxHands: number;
  /** The raised hands that have been named; `tapPlayer` toggles one. */
  voters: PlayerId[];
  /** Secret. Players whose own hand changes the count. */
  watched: { id: PlayerId; question: Phrase; raised: boolean }[];
  /** Never while everyone points: that vote is closed once all are counted. */
  eliminates: boolean;
  /** Secret. Why the votes decide otherwise than the hands. */
  why: Phrase | null;
}

export interface SignalView {
  to: PlayerId;
  signal: Signal;
}

/** A signal as the moderator gives it by hand. */
export interface GestureView {
  icon: string;
  /** "Thumbs up" */
  gesture: Phrase;
  /** "Ann seems to be a wolf." It may say more than the player is to learn. */
  meaning: Phrase;
}

export interface PromptView {
  id: string;
  /** `withheld` stands in the table's view for every step that it may not see. It can't be answered. */
  kind: PromptKind | 'withheld';
  role: Role | null;
  title: Phrase;
  icon: string;
  /** Among tonight's calls. */
  progress: { step: number; of: number } | null;
  /** Sentences to read aloud, in the Plain style. */
  say: Phrase[];
  /** The same in the Story style, a beat at a time. */
  story: Phrase[];
  /** Secret. The time allowed for the choice. */
  seconds: number | null;
  /** To read once the choice is made: "Seer, close your eyes." */
  sayAfter: Phrase | null;
  /** The table's view has at most a reminder to peek. */
  notes: LineView[];
  /** In the table's view: there may be something to do here that it doesn't show. The deck alone decides. */
  covered: boolean;
  /** Secret. At dawn, what to watch for in the coming day. */
  dayAhead: LineView[];
  /** Secret. What players are to be shown. It follows the draft, so it is there before the answer is confirmed. */
  signals: SignalView[];
  /** Secret. */
  gestures: GestureView[];
  /** Empty when the prompt is a plain pick, or needs only Next. */
  options: OptionView[];
  /** Present while tapping a tile picks it. At night the first tap also chooses the option that fits. */
  pick: { count: number; picked: number } | null;
  lastPicked: PlayerId | null;
  tally: TallyView | null;
  /** Present while a plain `answer` would pass up a choice: what to tap, and the label of passing if that is allowed. */
  decision: { ask: Phrase; pass: Phrase | null } | null;
  /** Secret. What a plain `answer` would record of a role's choice: "Attack: Cy". */
  records: Phrase | null;
  /** Secret. Nobody wakes for this call. */
  pretend: boolean;
  /** Secret. Nobody can act: taps are taken as usual and change nothing. `notes` suggests a pause. */
  decoy: boolean;
  /** The label of a plain `answer`: "Next", "No choice", "Confirm", "Accuse Ann", "End day". */
  confirmLabel: Phrase;
  /** Why a plain `answer` would be refused: "Pick 1 more player." */
  unfinished: Phrase | null;
}

export interface DayView {
  /** Raised hands that eliminate, as the table knows it. Null where the most votes do. */
  votesNeeded: number | null;
  /** Who made the open accusation, if that was recorded. */
  accuser: PlayerId | null;
  /** While this is there and no option is chosen, `tapPlayer` opens a tally for that player. */
  pointing: Pointing | null;
  /** Verdicts to eliminate so far today. */
  eliminations: number;
  /** Secret. */
  eliminationsLeft: number | null;
  /** The village must go on voting, as the table has been told. */
  voteOwed: boolean;
  /** Today's accusations, in order. */
  accusations: readonly PlayerId[];
  /** "Cy may not speak, accuse or vote today." */
  notices: Phrase[];
  /** The longest that a role lets the discussion clock be. */
  clockLimitMs: number | null;
}

export interface WinView {
  winner: Win['winner'];
  title: Phrase;
  reason: Phrase;
  icon: string;
  team: Team;
  players: PlayerId[];
}

export interface EndingView {
  /** Null when the moderator ended the game early. */
  winner: Winner | null;
  headline: Phrase;
  /** Why the game ended, when no win ended it. */
  reason: Phrase | null;
  /** The last deaths and the result, to read aloud in the Plain style, and in the Story style. */
  say: Phrase[];
  story: Phrase[];
  /** The wins that ended the game, then those banked along the way. */
  wins: WinView[];
}

/** A player whom the table knows to be out, with as much of their card as the house rule shows. */
export interface Grave {
  id: PlayerId;
  name: string;
  life: Player['life'];
  round: number;
  phase: 'night' | 'day';
  role: Role | null;
  team: Team | null;
}

export interface BoardView {
  viewer: 'moderator' | 'table';
  phase: Phase;
  round: number;
  alive: number;
  /** Secret. The players' eyes are closed, and this step's words don't open them. */
  eyesClosed: boolean;
  /** The pace, as last set. */
  doubleUntil: number | null;
  /** In seat order. A tile that a command left unchanged keeps its identity, for `memo`. */
  tiles: TileView[];
  /** Null once the game is over. */
  prompt: PromptView | null;
  day: DayView | null;
  /** Secret, since a wrong tap may have caused it. */
  ending: EndingView | null;
  /** For the table, send `undo` with `publicOnly`. */
  canUndo: boolean;
  /** Oldest first, and by seat within a night or a day. The same for every viewer. */
  graveyard: Grave[];
  /** The cards that the opening named, less those revealed since. The same for every viewer. */
  rolesInPlay: CardCount[];
}

/** What one player knows, beyond the table's view. */
export interface PlayerView {
  id: PlayerId;
  /** Who they believe they are. Null until a roll call has found their card. */
  identity: Identity | null;
  /** Each call at which they opened their eyes, and who else did. */
  wakings: { round: number; roleId: string; call: string | null; others: PlayerId[] }[];
  /** What they were shown, oldest first, and at which role's call. */
  told: { round: number; roleId: string | null; signal: Signal }[];
}

export interface LogEntry extends LineView {
  /** The entry's place in this viewer's list. */
  index: number;
  /** Secret. For `rewind`; null when there is no earlier moment. */
  actionId: number | null;
  round: number;
  phase: Phase;
  /** The start of a phase: "Night 2". */
  heading: boolean;
  /** Secret. A correction has taken it back. */
  withdrawn?: boolean;
}

export interface RecapChapter {
  /** "Night 2" */
  title: Phrase;
  round: number;
  phase: 'night' | 'day';
  lines: LineView[];
}

/** What a command would do, to show before it is confirmed. */
export interface Forecast {
  refusal: Phrase | null;
  /** What would no longer count. */
  withdrawn: LineView[];
  /** What would happen now. */
  lines: LineView[];
  revived: PlayerId[];
  /** The day would have more votes left: one that was spent, or an extra one that the mistake had cost it. */
  voteGivenBack: boolean;
  /** The headline, when it would end the game. */
  ending: Phrase | null;
}
