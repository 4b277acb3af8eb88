import { TOUCH } from '../../../theme';
import type { Place, Size, TableLayout } from './geometry';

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
  { width: 44, height: 46, squareness: 7 },
  { width: 44, height: 44, squareness: 11 },
];
/** The middle holds the buttons that turn the ring. */
const HUB = { width: 170, height: 100 };
const POINTS = 900;
const GROWTH = 16;

function outline(room: Size, tile: Size, squareness: number): Place[] {
  const across = Math.max(tile.width, (room.width - tile.width) / 2);
  const down = (room.height - tile.height) / 2;
  return Array.from({ length: POINTS + 1 }, (_, point) => {
    const angle = (2 * Math.PI * point) / POINTS;
    const x = -Math.sin(angle);
    const y = Math.cos(angle);
    const reach = (Math.abs(x) ** squareness + Math.abs(y) ** squareness) ** (-1 / squareness);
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

/** A ring in which no two faces overlap. It grows taller than the room if it must. */
export function layOutRing(seats: number, room: Size, styles = STYLES): TableLayout {
  for (const { squareness, ...tile } of styles) {
    const hub = { width: room.width - 2 * tile.width, height: room.height - 2 * tile.height };
    if (hub.height < HUB.height || (hub.width < HUB.width && tile.width > TOUCH)) continue;
    const points = outline(room, tile, squareness);
    if (spaced(points, tile, 1).length >= seats)
      return { shape: 'ring', ...room, tile, places: spread(points, tile, seats) };
  }
  return layOutRing(seats, { ...room, height: room.height + GROWTH }, STYLES.slice(-1));
}
