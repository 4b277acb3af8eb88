// The game engine as the rest of the app uses it.
import { recordDeal } from './game/deal';
import { restore, type Game } from './game/history';
import { withLegalDraft } from './game/play';
import { EMPTY_DRAFT, type GameRecord, type GameSetup } from './game/record';
import { cardsFoundAwake } from './game/rollCallPlan';
import { RULEBOOK } from './rulebook';

export { drawSpareCard, houseRulesFor, nightOrder, roleScript, type RoleScript } from './briefing';
export type { Command, Correction, Mending } from './game/commands';
export { isUnannouncedVictim } from './game/corrections';
export { isClockEvent } from './game/history';
export { SCRIPT_STYLES, type ScriptStyle } from './game/narration/teller';
export { countTonightsCalls } from './game/night';
export { play } from './game/play';
export { playerOf } from './game/players';
export { DAY_OPTIONS, type DayOption } from './game/prompts/day';
export {
  DEAL_MODES,
  DEFAULT_HOUSE_RULES,
  EMPTY_DRAFT,
  type DealMode,
  type GameEvent,
  type GameRecord,
  type GameSetup,
  type GameSummary,
  type HouseRules,
  type Phase,
  type PlayerId,
  type PlayerResult,
  type RecordedSetup,
  type SeatSetup,
  type TimePlan,
  type Winner,
} from './game/record';
export { whyNoLatecomer } from './game/seatingChanges';
export { isNight, isOver } from './game/time';
export { cueOf, type Cue } from './view/cue';
export { WINNER_LOOKS } from './view/ending';
export { forecast } from './view/forecast';
export { recapOf } from './view/recap';
export { ownCardOf, showingsFor, type Showing, type ShownFace, type ShownPlayer } from './view/showings';
export { accountsForTheLiving } from './view/square';
export { logFor, phaseTitle, storyFor } from './view/story';
export { listedHeadline, summarize } from './view/summary';
export type {
  Badge,
  BoardView,
  EndingView,
  Forecast,
  GestureView,
  Grave,
  LineView,
  LogEntry,
  OptionView,
  PromptView,
  RecapChapter,
  TallyView,
  TileView,
} from './view/types';
export { viewFor } from './view/viewFor';
export { votingRecord } from './view/votingRecord';
export type { Game };

/** Throws when the record is damaged. */
export function resumeGame(record: GameRecord): Game {
  return withLegalDraft(restore(record, RULEBOOK));
}

export function startGame(setup: GameSetup, rulebook = RULEBOOK): Game {
  const game = restore({ setup: recordDeal(setup), events: [], draft: EMPTY_DRAFT }, rulebook);
  if (setup.mode !== 'rollCall') return game;
  return { ...game, setup: { foundAwake: cardsFoundAwake(game), ...game.setup } };
}
