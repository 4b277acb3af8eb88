import type { BoardView, Game, TileView } from '../../../engine';
import type { BoardSheet } from '../../../stores/board';

export interface GameProps {
  game: Game;
  board: BoardView;
}

export interface PlayerProps extends GameProps {
  tile: TileView;
}

export type SheetProps = GameProps & BoardSheet;
