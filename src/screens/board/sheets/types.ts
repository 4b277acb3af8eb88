import type { Game } from '../../../engine';
import type { BoardView, TileView } from '../../../engine/view/types';

export interface GameProps {
  game: Game;
  board: BoardView;
}

export interface PlayerProps extends GameProps {
  tile: TileView;
}
