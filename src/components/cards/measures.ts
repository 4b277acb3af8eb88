import { fitText } from '../../theme/textFit';

export const CARD_GAP = 10;

/** A narrower card shows its emblem alone. */
export const NAMED_FROM = 60;
/** A wider card has a playing card's shape, an inner frame and rays. */
const ORNATE_FROM = 120;
/** The longest word of a bundled role's name can be read on a card this wide. */
const SPREAD_WIDTH = 80;

interface CardShape {
  width: number;
  height: number;
  borderRadius: number;
  borderWidth: number;
}

export function isOrnate(width: number): boolean {
  return width >= ORNATE_FROM;
}

/** As a style, it gives any view a card's outline. */
export function cardShape(width: number): CardShape {
  return {
    width,
    height: Math.round(width * (isOrnate(width) ? 1.4 : 1.34)),
    borderRadius: Math.round(Math.min(width * 0.16, 7 + width * 0.055)),
    borderWidth: width < NAMED_FROM ? 1 : isOrnate(width) ? 2 : 1.5,
  };
}

/** How a spread fills a row `room` wide, with `CARD_GAP` between cards that are at least `least` wide. */
export function spreadIn(room: number, least = SPREAD_WIDTH): { columns: number; width: number } {
  const columns = Math.max(1, Math.floor((room + CARD_GAP) / (least + CARD_GAP)));
  return { columns, width: Math.floor((room + CARD_GAP) / columns - CARD_GAP) };
}

interface Line {
  fontSize: number;
  lineHeight: number;
  width: number;
}

interface FaceLayout {
  emblem: { size: number; top: number };
  /** Null where there is no room for words. */
  title: Line | null;
  caption: Line | null;
  /** Kept clear under the words. */
  foot: number;
}

const SMALLEST_TEXT = 7;

/** On one line if that costs little size; two lines are smaller, to take little more room. */
function fitted(text: string, width: number, largest: number): Line {
  const fit = (lines: number, share: number): number =>
    fitText(text, { width, lines, largest: Math.round(largest * share), smallest: SMALLEST_TEXT }).fontSize;
  const fontSize = Math.max(fit(1, 1), fit(2, largest > 15 ? 0.8 : 0.92));
  return { fontSize, lineHeight: Math.round(fontSize * 1.16), width };
}

/** Emblems line up along a row of cards, however many lines the words under them take. */
export function layOutFace(width: number, title = '', caption = ''): FaceLayout {
  const { height, borderWidth } = cardShape(width);
  const ornate = isOrnate(width);
  if (width < NAMED_FROM || !title) {
    const size = Math.round(width * (ornate ? 0.54 : 0.7));
    return { emblem: { size, top: (height - size) / 2 - borderWidth }, title: null, caption: null, foot: 0 };
  }
  const [size, top] = ornate ? [0.52, 0.24] : caption ? [0.48, 0.12] : [0.56, 0.28];
  const room = ornate ? Math.round(width * 0.8) : width - 8;
  return {
    emblem: { size: Math.round(width * size), top: Math.round(width * top) },
    title: fitted(title, room, ornate ? width * 0.135 : Math.min(15, width * 0.16)),
    caption: caption ? fitted(caption, room, Math.max(11, width * 0.06)) : null,
    foot: ornate ? Math.round(width * 0.06) : 2,
  };
}
