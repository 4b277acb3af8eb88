// The game engine as the rest of the app uses it.
import { restore, type Game } from './game/history';
import { EMPTY_DRAFT, type GameRecord, type GameSetup } from './game/record';
import { RULEBOOK } from './rulebook';

export { drawSpareCard, houseRulesFor, nightOrder, roleScript } from './briefing';
export type { Command, Correction } from './game/commands';
export { play } from './game/play';
export { boardView, playerView } from './view/board';
export { forecast, logOf, recapOf, storyOf } from './view/story';
export { summarize } from './view/summary';
export type { Game };

/** Throws when the record is damaged. */
export function resumeGame(record: GameRecord): Game {
  return restore(record, RULEBOOK);
}

export function startGame(setup: GameSetup): Game {
  return resumeGame({ setup, events: [], draft: EMPTY_DRAFT });
}
