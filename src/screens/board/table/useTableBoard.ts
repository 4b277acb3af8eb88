import { useDeferredValue } from 'react';
import type { BoardView } from '../../../engine';
import { useBoard } from '../../../stores/board';
import { chosenOption } from '../step/options';
import { useShownBoard } from '../useShownBoard';
import { USUAL_TABLE } from './layout';

const stepOf = ({ prompt }: BoardView): string | null => prompt && `${prompt.id} ${chosenOption(prompt)?.id}`;

/**
 * A crowded table follows a new step one frame after its card, which is what the moderator reads first.
 * A pick shows at once, and so does the hiding of secrets, unless the town square covers the table.
 */
export function useTableBoard(): { board: BoardView; behind: boolean } {
  const board = useShownBoard();
  const drawn = useDeferredValue(board);
  const covered = useBoard(({ sheets }) => sheets.some(({ kind }) => kind === 'townSquare'));
  const mayWait = board.tiles.length > USUAL_TABLE && board.tiles.length === drawn.tiles.length;
  const behind = mayWait && (board.viewer === drawn.viewer ? stepOf(board) !== stepOf(drawn) : covered);
  return { board: behind ? drawn : board, behind };
}
