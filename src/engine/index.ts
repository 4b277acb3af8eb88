// The game engine as the rest of the app uses it.
import { recordDeal } from './game/deal';
import { restore, type Game } from './game/history';
import { withLegalDraft } from './game/play';
import { EMPTY_DRAFT, type GameRecord, type GameSetup } from './game/record';
import { RULEBOOK } from './rulebook';

export { drawSpareCard, houseRulesFor, nightOrder, roleScript, type RoleScript } from './briefing';
export type { Command, Correction } from './game/commands';
export { play } from './game/play';
export { DAY_OPTIONS, type DayOption } from './game/prompts/day';
export type { PlayerId } from './game/record';
export { forecast, logFor, phaseTitle, recapOf, storyFor } from './view/story';
export { listedHeadline, summarize } from './view/summary';
export { viewFor } from './view/viewFor';
export type { Game };

/** Throws when the record is damaged. */
export function resumeGame(record: GameRecord): Game {
  return withLegalDraft(restore(record, RULEBOOK));
}

export function startGame(setup: GameSetup, rulebook = RULEBOOK): Game {
  return restore({ setup: recordDeal(setup), events: [], draft: EMPTY_DRAFT }, rulebook);
}
