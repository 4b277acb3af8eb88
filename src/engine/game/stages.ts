import type { GameContext } from './context';
import type { Stage } from './facts';
import { runMoment } from './listeners';
import { removeMarks } from './marking';
import { now } from './time';

export function enter(game: GameContext, stage: Stage, round = game.state.round): void {
  game.record({ kind: 'stage', stage, round });
}

function expireMarks(game: GameContext): void {
  removeMarks(game, ({ until }) => until !== null && until <= now(game));
}

export function beginDawn(game: GameContext): void {
  runMoment(game, 'nightEnd');
  enter(game, 'dawn');
}

export function beginDay(game: GameContext): void {
  expireMarks(game);
  enter(game, 'morning');
}

export function beginDusk(game: GameContext): void {
  enter(game, 'dusk');
  runMoment(game, 'dusk');
}

export function beginNight(game: GameContext): void {
  expireMarks(game);
  enter(game, 'calls', game.state.round + 1);
}
