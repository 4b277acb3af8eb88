import { useMemo } from 'react';
import { viewFor, type BoardView } from '../../engine';
import { useBoard, viewerOf } from '../../stores/board';
import { useLiveGame } from '../../stores/liveGame';

/** Each part that follows the game reads it here, so that a tap redraws nothing around them. */
export function useShownBoard(): BoardView {
  const game = useLiveGame((live) => live.game);
  const viewer = useBoard(viewerOf);
  const eyesClosed = useBoard(({ eyesClosedIn }) => eyesClosedIn === game);
  if (!game) throw new Error('No game is open');
  const board = viewFor(game, viewer);
  return useMemo(
    () => (eyesClosed && viewer === 'moderator' ? { ...board, eyesClosed } : board),
    [board, eyesClosed, viewer],
  );
}
