import { act, isVeiled, openSheet, useBoard } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';
import { shownBoard } from '../veil';

/** Picks the seat while a pick is open, and otherwise opens its player. Tiles needn't redraw when that changes. */
export function tapTile(seat: number): void {
  const { game } = useLiveGame.getState();
  const prompt = game && shownBoard(game, isVeiled(useBoard.getState())).prompt;
  if (prompt?.pick) act({ type: 'tapSeat', promptId: prompt.id, seat });
  else openSheet({ kind: 'player', seat });
}
