// The table and the step card share the stage. The table's layout owes nothing to the prompt, so seats never move.
import type { PromptView } from '../../../engine/view/types';
import type { Size, TableLayout } from './geometry';
import { layOutGrid } from './grid';
import { layOutRing, MOST_IN_RING } from './ring';

/** Above and below the tiles, for their glow. */
export const TABLE_MARGIN = 6;
/** How much of the gutters a crowded grid may borrow for one more column. */
const BORROWED = 12;
const DAY_CARD = 138;

function nightCard({ height }: Size): number {
  return Math.round(Math.min(height * 0.52, Math.max(250, height * 0.3)));
}

function tableRoom(stage: Size, card: number): Size {
  return { width: stage.width, height: stage.height - card - 2 * TABLE_MARGIN };
}

export function layOutTable(shape: TableLayout['shape'], seats: number, stage: Size): TableLayout {
  const room = tableRoom(stage, nightCard(stage));
  if (shape === 'ring' && seats <= MOST_IN_RING) return layOutRing(seats, room);
  const grid = layOutGrid(seats, room);
  const wider = layOutGrid(seats, { ...room, width: room.width + BORROWED });
  const byDay = tableRoom(stage, DAY_CARD).height;
  return grid.height > byDay && wider.height <= byDay ? wider : grid;
}

export interface CardRoom {
  height: number;
  /** The table scrolls, and would slide under the thumb if the card's height followed its words. */
  fixed: boolean;
}

function cardNeed({ kind, tally }: PromptView, stage: Size): number {
  if (tally) return nightCard(stage);
  return kind === 'day' || kind === 'defense' ? DAY_CARD : nightCard(stage);
}

export function cardRoom(prompt: PromptView, layout: TableLayout, stage: Size): CardRoom {
  const left = stage.height - layout.height - 2 * TABLE_MARGIN;
  return left >= cardNeed(prompt, stage)
    ? { height: left, fixed: false }
    : { height: nightCard(stage), fixed: true };
}
