import type { Game } from '../game/history';
import type { PlayerId } from '../game/record';
import { memoized } from '../memo';
import type { Viewer } from './audience';
import { boardView } from './board';
import { playerView } from './player';
import type { BoardView, PlayerView } from './types';

const boards = { moderator: new WeakMap<Game, BoardView>(), table: new WeakMap<Game, BoardView>() };
const ownViews = new WeakMap<Game, PlayerView[]>();

/** The game as one viewer may know it. The same game gives the same view. */
export function viewFor(game: Game, viewer: BoardView['viewer']): BoardView;
export function viewFor(game: Game, viewer: { player: PlayerId }): PlayerView;
export function viewFor(game: Game, viewer: Viewer): BoardView | PlayerView {
  if (typeof viewer === 'string') return memoized(boards[viewer], game, () => boardView(game, viewer));
  return (memoized(ownViews, game, () => [])[viewer.player] ??= playerView(game, viewer.player));
}
