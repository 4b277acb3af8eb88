// The table and the step card share the stage. Neither's room owes anything to the step, so seats never move.
import type { Size } from '../../../data/types';
import { isFullTile, type SeatPlan } from './geometry';
import { layOutGrid } from './grid';
import { layOutRing, MOST_IN_RING } from './ring';

/** Above and below the tiles, for their rims. */
export const TABLE_MARGIN = 6;

// The heights that a step card needs: for the longest call, for a usual one, and for a short one.
const ROOMY_CARD = 304;
const USUAL_CARD = 208;
const LEAST_CARD = 140;

/** How much of the gutters a crowded table may borrow. */
const BORROWED = 12;
/** Up to this many, the card's room comes before the tiles'. */
export const USUAL_TABLE = 20;

export interface TableLayout extends SeatPlan {
  /** What the table leaves to the step card. If that is more than it can spare, it scrolls. */
  cardHeight: number;
}

export function isRing(shape: SeatPlan['shape'], seats: number): boolean {
  return shape === 'ring' && seats <= MOST_IN_RING;
}

/** Tries ever thriftier layouts until one fits. */
export function layOutTable(shape: SeatPlan['shape'], seats: number, stage: Size): TableLayout {
  const layOut = isRing(shape, seats) ? layOutRing : layOutGrid;
  const beside = (height: number): number => stage.height - height - 2 * TABLE_MARGIN;
  function above(card: number, width = stage.width): TableLayout {
    const plan = layOut(seats, { width, height: Math.floor(beside(card)) });
    return { ...plan, cardHeight: beside(plan.height) };
  }

  const roomy = above(ROOMY_CARD);
  const usual = above(USUAL_CARD);
  const tilesFirst = seats > USUAL_TABLE && isFullTile(usual.tile);
  const losesWords = tilesFirst && !isFullTile(roomy.tile);
  if (roomy.cardHeight >= ROOMY_CARD && beside(ROOMY_CARD) >= USUAL_CARD && !losesWords) return roomy;
  if (usual.cardHeight >= USUAL_CARD && tilesFirst) return usual;
  const crowded = above((ROOMY_CARD + USUAL_CARD) / 2, stage.width + BORROWED);
  const least = crowded.shape === 'ring' ? LEAST_CARD : USUAL_CARD;
  return crowded.cardHeight >= least ? crowded : { ...crowded, cardHeight: USUAL_CARD };
}
