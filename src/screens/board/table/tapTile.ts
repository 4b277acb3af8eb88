import { viewFor, type PlayerId } from '../../../engine';
import { act, openSheet, useBoard, viewerOf } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';

/** Picks the player while a pick is open, and otherwise opens their sheet. Tiles needn't redraw when that changes. */
export function tapTile(player: PlayerId): void {
  const { game } = useLiveGame.getState();
  const prompt = game && viewFor(game, viewerOf(useBoard.getState())).prompt;
  if (prompt?.pick) act({ type: 'tapPlayer', promptId: prompt.id, player });
  else openSheet({ kind: 'player', player });
}
