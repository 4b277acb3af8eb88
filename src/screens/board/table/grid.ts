import type { Size } from '../../../data/types';
import { TOUCH } from '../../../theme';
import { roomiest, TALLEST_TILE, type SeatPlan } from './geometry';

const FEWEST_COLUMNS = 3;
const MOST_HEIGHT = 220;

function gapFor(cell: number): number {
  return cell >= 96 ? 8 : cell >= 56 ? 5 : 3;
}

function gridOf(seats: number, columns: number, room: Size): SeatPlan {
  const rows = Math.ceil(seats / columns);
  const gap = gapFor(Math.min(room.width / columns, room.height / rows));
  const width = Math.floor((room.width + gap) / columns - gap);
  const share = Math.floor((room.height + gap) / rows - gap);
  const height = Math.max(TOUCH, Math.min(share, Math.round(width * TALLEST_TILE), MOST_HEIGHT));
  return {
    shape: 'grid',
    width: room.width,
    height: rows * (height + gap) - gap,
    tile: { width, height },
    places: Array.from({ length: seats }, (_, seat) => ({
      left: Math.round(((seat % columns) * (room.width - width)) / (columns - 1)),
      top: Math.floor(seat / columns) * (height + gap),
    })),
  };
}

/** The roomiest grid that fits; failing that, the densest that a thumb can still hit. */
export function layOutGrid(seats: number, room: Size): SeatPlan {
  const grids: SeatPlan[] = [];
  for (let columns = FEWEST_COLUMNS; ; columns++) {
    const grid = gridOf(seats, columns, room);
    if (grid.tile.width < TOUCH)
      return roomiest(grids.filter(({ height }) => height <= room.height)) ?? grids.at(-1) ?? grid;
    grids.push(grid);
  }
}
