import type { Size } from '../../../data/types';

export interface Place {
  left: number;
  top: number;
}

export interface SeatPlan extends Size {
  shape: 'grid' | 'ring';
  tile: Size;
  /** A grid's run in reading order; a ring's clockwise from its foot. */
  places: Place[];
}

/** Its height over its width. */
export const TALLEST_TILE = 1.2;

/** Whether a tile has room for an emblem over a name and a role. */
export function isFullTile({ width, height }: Size): boolean {
  return width >= 54 && height >= 62;
}

/** Favors upright tiles, and rows that come out full. */
export function roomiest(plans: readonly SeatPlan[]): SeatPlan | undefined {
  const roominess = ({ tile }: SeatPlan): number =>
    Math.min(tile.width * TALLEST_TILE, tile.height) + Math.sqrt(tile.width * tile.height);
  return [...plans].sort((a, b) => roominess(b) - roominess(a))[0];
}
