import type { Game } from '../game/history';
import type { PlayerId } from '../game/record';
import { memoized } from '../memo';
import type { Viewer } from './audience';
import { boardView } from './board';
import { playerView } from './player';
import type { BoardView, PlayerView } from './types';

const boards = { moderator: new WeakMap<Game, BoardView>(), table: new WeakMap<Game, BoardView>() };

/** The game as one viewer may know it. The same game gives the same board. */
export function viewFor(game: Game, viewer: BoardView['viewer']): BoardView;
export function viewFor(game: Game, viewer: { player: PlayerId }): PlayerView;
export function viewFor(game: Game, viewer: Viewer): BoardView | PlayerView {
  return typeof viewer === 'string'
    ? memoized(boards[viewer], game, () => boardView(game, viewer))
    : playerView(game, viewer.player);
}
