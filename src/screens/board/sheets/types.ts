import type { BoardView, Game, TileView } from '../../../engine';

export interface GameProps {
  game: Game;
  board: BoardView;
}

export interface PlayerProps extends GameProps {
  tile: TileView;
}
