import type { Size } from '../../../data/types';
import { TOUCH } from '../../../theme';
import type { Place, TableLayout } from './geometry';

export const MOST_IN_RING = 32;

/** Best first. The exponent of a superellipse: 2 is an oval, and higher ones seat more in their corners. */
const STYLES = [
  { width: 96, height: 92, squareness: 2 },
  { width: 76, height: 76, squareness: 2 },
  { width: 66, height: 66, squareness: 2 },
  { width: 56, height: 58, squareness: 2 },
  { width: 52, height: 54, squareness: 2.5 },
  { width: 48, height: 50, squareness: 3 },
  { width: 44, height: 48, squareness: 4 },
];
/** The middle holds the buttons that turn the ring. */
const HUB = { width: 170, height: 72 };
const POINTS = 480;
const CIRCLE = Array.from({ length: POINTS }, (_, point) => {
  const angle = (2 * Math.PI * point) / POINTS;
  return { x: -Math.sin(angle), y: Math.cos(angle) };
});

function outline(room: Size, tile: Size, squareness: number): Place[] {
  const across = (room.width - tile.width) / 2;
  const down = (room.height - tile.height) / 2;
  return CIRCLE.map(({ x, y }) => {
    const reach = ((x * x) ** (squareness / 2) + (y * y) ** (squareness / 2)) ** (-1 / squareness);
    return { left: across * (1 + x * reach), top: down * (1 + y * reach) };
  });
}

/** In tiles: below one, the two overlap. */
function distance(a: Place, b: Place, tile: Size): number {
  return Math.max(Math.abs(a.left - b.left) / tile.width, Math.abs(a.top - b.top) / tile.height);
}

/** As many places as the outline holds at this spacing. */
function spaced(points: readonly Place[], tile: Size, spacing: number): Place[] {
  const places = points.slice(0, 1);
  const clearOf = (other: Place | undefined, point: Place): boolean =>
    !other || distance(other, point, tile) >= spacing;
  for (const point of points)
    if (clearOf(places.at(-1), point) && clearOf(places[0], point)) places.push(point);
  return places;
}

/** The places at the widest spacing that still seats everyone. */
function spread(points: readonly Place[], tile: Size, seats: number): Place[] {
  let spacing = 1;
  for (let step = 4; step > 0.005; step /= 2) {
    if (spaced(points, tile, spacing + step).length >= seats) spacing += step;
  }
  return spaced(points, tile, spacing).slice(0, seats);
}

/** Four straight sides seat the most. They grow taller than the room if they must. */
function frame(seats: number, room: Size): TableLayout {
  const across = Math.max(2, Math.min(Math.floor(room.width / TOUCH), Math.floor(seats / 2) - 1));
  const onLeft = Math.ceil(seats / 2) - across;
  const onRight = seats - 2 * across - onLeft;
  const height = Math.max(room.height, 2 * TOUCH + Math.max(HUB.height, onLeft * TOUCH));
  const tile = {
    width: Math.min(56, room.width / across),
    height: Math.min(52, height / (onLeft + 2), (height - HUB.height) / 2),
  };
  const at = (x: number, y: number): Place => ({
    left: x * (room.width - tile.width),
    top: y * (height - tile.height),
  });
  const side = (length: number, place: (index: number) => Place): Place[] =>
    Array.from({ length }, (_, index) => place(index));
  const places = [
    ...side(across, (index) => at(1 - index / (across - 1), 1)),
    ...side(onLeft, (index) => at(0, 1 - (index + 1) / (onLeft + 1))),
    ...side(across, (index) => at(index / (across - 1), 0)),
    ...side(onRight, (index) => at(1, (index + 1) / (onRight + 1))),
  ];
  const foot = Math.floor(across / 2);
  return {
    shape: 'ring',
    width: room.width,
    height,
    tile,
    places: [...places.slice(foot), ...places.slice(0, foot)],
  };
}

/** The roundest ring, with the largest faces, in which no two overlap. */
export function layOutRing(seats: number, room: Size): TableLayout {
  for (const { squareness, ...tile } of STYLES) {
    if (room.width - 2 * tile.width < HUB.width || room.height - 2 * tile.height < 1.4 * tile.height)
      continue;
    const points = outline(room, tile, squareness);
    if (spaced(points, tile, 1).length >= seats)
      return { shape: 'ring', ...room, tile, places: spread(points, tile, seats) };
  }
  return frame(seats, room);
}
