// The table and the step card share the stage. The table's layout owes nothing to the prompt, so seats never move.
import type { Size } from '../../../data/types';
import type { PromptView } from '../../../engine/view/types';
import type { TableLayout } from './geometry';
import { layOutGrid } from './grid';
import { layOutRing, MOST_IN_RING } from './ring';

/** Above and below the tiles, for their glow. */
export const TABLE_MARGIN = 6;

// The heights that a step card needs: for large words, for a call, and for the day's buttons.
export const ROOMY_CARD = 280;
const NIGHT_CARD = 200;
const DAY_CARD = 138;

/** How much of the gutters a crowded table may borrow. */
const BORROWED = 12;
/** The words give way before a tile gets smaller than this. */
const AMPLE_TILE = 56;

function roomLeft(stage: Size, taken: number): number {
  return stage.height - taken - 2 * TABLE_MARGIN;
}

export function isRing(shape: TableLayout['shape'], seats: number): boolean {
  return shape === 'ring' && seats <= MOST_IN_RING;
}

/** Tries ever thriftier layouts until one fits. The last resort scrolls. */
export function layOutTable(shape: TableLayout['shape'], seats: number, stage: Size): TableLayout {
  const layOut = isRing(shape, seats) ? layOutRing : layOutGrid;
  const above = (card: number, width = stage.width): TableLayout =>
    layOut(seats, { width, height: roomLeft(stage, card) });
  const leaves = (card: number, { height }: TableLayout): boolean => roomLeft(stage, height) >= card;

  const ample = above(ROOMY_CARD);
  const roomForBoth = stage.height >= 2 * ROOMY_CARD && leaves(ROOMY_CARD, ample);
  if (roomForBoth && Math.min(ample.tile.width, ample.tile.height) >= AMPLE_TILE) return ample;
  const snug = above(NIGHT_CARD);
  if (leaves(NIGHT_CARD, snug)) return snug;
  const wide = above(NIGHT_CARD, stage.width + BORROWED);
  return wide.height < snug.height ? wide : snug;
}

export interface CardRoom {
  height: number;
  /** The table scrolls, and would slide under the thumb if the card's height followed its words. */
  fixed: boolean;
}

export function cardRoom({ kind }: PromptView, layout: TableLayout, stage: Size): CardRoom {
  const left = roomLeft(stage, layout.height);
  // Nobody is picked at these, so a long speech may cover all but the first row.
  if (kind === 'opening' || kind === 'nightfall' || kind === 'dawn')
    return { height: roomLeft(stage, layout.tile.height), fixed: false };
  const fits = left >= (kind === 'day' || kind === 'defense' ? DAY_CARD : NIGHT_CARD);
  return { height: fits ? left : NIGHT_CARD, fixed: !fits };
}
