import type { Game } from '../../../engine';
import type { TileView } from '../../../engine/view/types';
import type { ShownBoard } from '../veil';

export interface GameProps {
  game: Game;
  board: ShownBoard;
}

export interface PlayerProps extends GameProps {
  tile: TileView;
}
