// The seats round the edge of the screen, as they sit round the room.
import type { Size } from '../../../data/types';
import { TOUCH } from '../../../theme';
import { roomiest, TALLEST_TILE, type Place, type SeatPlan } from './geometry';

export const MOST_IN_RING = 34;

/** The least that the middle needs, for the buttons that turn the ring. */
const MIDDLE = { width: 150, height: 76 };
const MOST_WIDTH = 112;
const GAP = 4;

function ringOf(seats: number, across: number, room: Size): SeatPlan {
  const down = Math.ceil(seats / 2) - across;
  // An odd table has a seat fewer at its foot.
  const atFoot = seats - across - 2 * down;
  const height = Math.max(room.height, 2 * TOUCH + Math.max(MIDDLE.height, down * TOUCH));
  const widest = Math.min(MOST_WIDTH, (room.width + GAP) / across - GAP, (room.width - MIDDLE.width) / 2);
  const tallest = Math.min((height + GAP) / (down + 2) - GAP, (height - MIDDLE.height) / 2);
  const tile = {
    width: Math.max(TOUCH, Math.floor(Math.min(widest, tallest * 1.35))),
    height: Math.max(TOUCH, Math.floor(Math.min(tallest, widest * TALLEST_TILE))),
  };
  const side = (length: number, at: (index: number) => [x: number, y: number]): Place[] =>
    Array.from({ length }, (_, index) => at(index)).map(([x, y]) => ({
      left: Math.round(x * (room.width - tile.width)),
      top: Math.round(y * (height - tile.height)),
    }));
  // Short rows close up, which rounds the corners.
  const pitch = Math.min(1 / (across - 1), (tile.width * 1.25) / (room.width - tile.width));
  const along = (index: number, length: number): number => 0.5 + (index - (length - 1) / 2) * pitch;
  const places = [
    ...side(atFoot, (index) => [1 - along(index, atFoot), 1]),
    ...side(down, (index) => [0, 1 - (index + 1) / (down + 1)]),
    ...side(across, (index) => [along(index, across), 0]),
    ...side(down, (index) => [1, (index + 1) / (down + 1)]),
  ];
  const foot = Math.floor(atFoot / 2);
  return {
    shape: 'ring',
    width: room.width,
    height,
    tile,
    places: [...places.slice(foot), ...places.slice(0, foot)],
  };
}

/** The ring with the largest tiles that fits; failing that, the shortest. */
export function layOutRing(seats: number, room: Size): SeatPlan {
  const mostAcross = Math.max(2, Math.min(Math.floor(room.width / TOUCH), Math.ceil(seats / 2) - 1));
  const rings = Array.from({ length: mostAcross - 1 }, (_, index) => ringOf(seats, index + 2, room));
  return roomiest(rings.filter(({ height }) => height <= room.height)) ?? ringOf(seats, mostAcross, room);
}
