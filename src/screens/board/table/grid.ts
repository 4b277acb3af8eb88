import type { Size } from '../../../data/types';
import { TOUCH } from '../../../theme';
import type { TableLayout } from './geometry';

const FEWEST_COLUMNS = 3;
const TALLEST_TILE = 168;
const TALLEST_SHAPE = 1.28;

function gapFor(cell: number): number {
  return cell >= 80 ? 8 : cell >= 62 ? 5 : 3;
}

function gridOf(seats: number, columns: number, room: Size): TableLayout {
  const rows = Math.ceil(seats / columns);
  const gap = gapFor(Math.min(room.width / columns, room.height / rows));
  const width = (room.width + gap) / columns - gap;
  const share = Math.floor((room.height + gap) / rows - gap);
  const height = Math.max(TOUCH, Math.min(share, Math.round(width * TALLEST_SHAPE), TALLEST_TILE));
  return {
    shape: 'grid',
    width: room.width,
    height: rows * (height + gap) - gap,
    tile: { width, height },
    places: Array.from({ length: seats }, (_, seat) => ({
      left: (seat % columns) * (width + gap),
      top: Math.floor(seat / columns) * (height + gap),
    })),
  };
}

/** Favors upright tiles, which suit a face over a name, and rows that come out full. */
function roominess({ tile }: TableLayout): number {
  return Math.min(tile.width * TALLEST_SHAPE, tile.height) + Math.sqrt(tile.width * tile.height);
}

/** The roomiest grid that fits; failing that, the densest that a thumb can still hit. */
export function layOutGrid(seats: number, room: Size): TableLayout {
  const grids: TableLayout[] = [];
  for (let columns = FEWEST_COLUMNS; ; columns++) {
    const grid = gridOf(seats, columns, room);
    if (grid.tile.width < TOUCH) {
      const fitting = grids.filter(({ height }) => height <= room.height);
      return fitting.sort((a, b) => roominess(b) - roominess(a))[0] ?? grids.at(-1) ?? grid;
    }
    grids.push(grid);
  }
}
