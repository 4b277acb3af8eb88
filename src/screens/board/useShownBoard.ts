import type { Game } from '../../engine';
import { remembered } from '../../engine/memo';
import { isVeiled, useBoard } from '../../stores/board';
import { useLiveGame } from '../../stores/liveGame';
import { shownBoard, type ShownBoard } from './veil';

const openBoards = new WeakMap<Game, ShownBoard>();
const veiledBoards = new WeakMap<Game, ShownBoard>();

/** Each part that follows the game reads it here, so that a tap redraws nothing around them. */
export function useShownBoard(): ShownBoard {
  const game = useLiveGame((live) => live.game);
  const veiled = useBoard(isVeiled);
  if (!game) throw new Error('No game is open');
  return remembered(veiled ? veiledBoards : openBoards, game, () => shownBoard(game, veiled));
}
