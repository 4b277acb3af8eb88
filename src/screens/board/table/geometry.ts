import type { Size } from '../../../data/types';

export interface Place {
  left: number;
  top: number;
}

export interface TableLayout extends Size {
  shape: 'grid' | 'ring';
  tile: Size;
  /** A grid's run in reading order; a ring's clockwise from its foot. */
  places: Place[];
}
