import { play, startGame, viewFor, type Command, type Game } from '../src/engine';
import { setupFor, SEVEN_NAMES, SEVEN_ROLES } from './storage/samples';

export function answerTo(game: Game, optionId?: string, players?: number[]): Command {
  return { type: 'answer', promptId: viewFor(game, 'moderator').prompt!.id, optionId, players };
}

/** A game in which nobody has done anything, at the start of this day's discussion. */
export function quietGameOnDay(round: number): Game {
  let game = startGame(setupFor({ roles: SEVEN_ROLES, names: SEVEN_NAMES }));
  for (;;) {
    const view = viewFor(game, 'moderator');
    const byDay = view.prompt!.kind === 'day';
    if (byDay && view.round === round) return game;
    const played = play(game, answerTo(game, byDay ? 'end-day' : undefined), game.setup.startedAt);
    if (played.refusal) throw new Error(played.refusal.key);
    game = played.game;
  }
}
