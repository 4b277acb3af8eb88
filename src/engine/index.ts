// The game engine as the rest of the app uses it.
import { recordDeal } from './game/deal';
import { restore, type Game } from './game/history';
import { withLegalDraft } from './game/play';
import { EMPTY_DRAFT, type GameRecord, type GameSetup } from './game/record';
import { cardsFoundAwake } from './game/rollCallPlan';
import { RULEBOOK } from './rulebook';

export { drawSpareCard, houseRulesFor, nightOrder, roleScript, type RoleScript } from './briefing';
export type { Command, Correction } from './game/commands';
export { play } from './game/play';
export { DAY_OPTIONS, type DayOption } from './game/prompts/day';
export type { PlayerId } from './game/record';
export { forecast } from './view/forecast';
export { recapOf } from './view/recap';
export { logFor, phaseTitle, storyFor } from './view/story';
export { listedHeadline, summarize } from './view/summary';
export { viewFor } from './view/viewFor';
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
