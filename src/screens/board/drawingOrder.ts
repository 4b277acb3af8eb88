// On a crowded board, the part that the moderator looks at after a move is drawn first, and the rest a frame later.
import { useDeferredValue } from 'react';
import type { BoardView } from '../../engine';
import { useBoard } from '../../stores/board';
import { chosenOption } from './step/options';
import { USUAL_TABLE } from './table/layout';
import { useShownBoard } from './useShownBoard';

export type Part = 'card' | 'table' | 'buttons' | 'banner';

export const isCrowded = ({ tiles }: BoardView): boolean => tiles.length > USUAL_TABLE;

const stepOf = ({ prompt }: BoardView): string | null => prompt && `${prompt.id} ${chosenOption(prompt)?.id}`;

/** The table after a pick, and otherwise the card. */
function firstPart(board: BoardView, before: BoardView): Part {
  const picked =
    stepOf(board) === stepOf(before) && board.tiles.some((tile, at) => tile !== before.tiles[at]);
  return picked ? 'table' : 'card';
}

/** Hiding the secrets never waits, unless the town square covers them. Nor does a new seat, which moves the others. */
export function useInOrder<T>(part: Part, value: T, board: BoardView): { drawn: T; settled: boolean } {
  const late = useDeferredValue(value);
  const before = useDeferredValue(board);
  const covered = useBoard(({ sheets }) => sheets.some(({ kind }) => kind === 'townSquare'));
  const settled = board === before || !isCrowded(board) || board.tiles.length !== before.tiles.length;
  const waits = !settled && (board.viewer === before.viewer ? part !== firstPart(board, before) : covered);
  return { drawn: waits ? late : value, settled };
}

export function useBoardInOrder(part: Part): { drawn: BoardView; settled: boolean } {
  const board = useShownBoard();
  return useInOrder(part, board, board);
}
