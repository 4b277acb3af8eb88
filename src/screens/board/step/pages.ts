// Sets a script in the largest type that fits its card, and in pages if none does. It is worked out before
// anything is drawn, so a step is right in its first frame.
import { quoted } from '../../../services/words';
import { lineCount, maxTextScale } from '../../../theme';
import type { Gesture, Note, Passage } from './script';

export interface Page {
  speech: string;
  gestures: Gesture[];
  notes: Note[];
  hint: string;
  later: string;
  closing: string;
}

export interface PageRoom {
  width: number;
  height: number;
  /** What it may grow to, rather than take a second page. */
  mostHeight: number;
  /** The phone's text size. */
  scale: number;
}

export const GAP = 6;
export const SMALL_TYPE = { fontSize: 14, lineHeight: 18 };
export const GESTURE_TYPE = { fontSize: 21, lineHeight: 25 };
/** What a box's border, padding and icons take. */
const NOTES_BOX = { width: 46, height: 14 };
const GESTURE_BOX = { width: 66, height: 12 };

const SPEECH_SIZES = [23, 21, 19, 17];
/** A long reading is set no smaller than this, where its card can grow. */
const READING_SIZE = 19;
const SMALLEST_SPEECH = 17;
/** The measures are of semi-bold letters, and these are set lighter. */
const LIGHTER = 0.94;
const CLAUSES = /[^.,;:!?。，、；：！？]*(?:[.,;:!?。，、；：！？]+(?:\u00a0?[”’»)）」])*)?\s*/g;

export function speechType(fontSize: number): typeof SMALL_TYPE {
  return { fontSize, lineHeight: Math.round(fontSize * 1.22) };
}

function pageOf(passages: readonly Passage[]): Page {
  const textOf = (kind: Passage['kind']): string =>
    passages
      .filter((passage) => passage.kind === kind)
      .map((passage) => ('gap' in passage ? passage.gap : ' ') + passage.text)
      .join('')
      .trim();
  return {
    speech: textOf('speech'),
    gestures: passages.filter((passage) => passage.kind === 'gesture'),
    notes: passages.filter((passage) => passage.kind === 'note'),
    hint: textOf('hint'),
    later: textOf('later'),
    closing: textOf('closing'),
  };
}

const sum = (heights: number[]): number => heights.reduce((total, height) => total + height, 0);

function heightOf(page: Page, size: number, { width, scale }: PageRoom): number {
  function lines(
    text: string,
    type: typeof SMALL_TYPE,
    inset = 0,
    most: number = maxTextScale.control,
  ): number {
    const by = Math.min(scale, most);
    return text
      ? lineCount(text, (width - inset) / (type.fontSize * by * LIGHTER)) * type.lineHeight * by
      : 0;
  }
  const spoken = (text: string): number =>
    lines(text && quoted(text), speechType(size), 0, maxTextScale.large);
  const notes = page.notes.map(({ text, outcome }) =>
    lines(`${text} ${outcome ?? ''}`, SMALL_TYPE, NOTES_BOX.width),
  );
  const parts = [
    spoken(page.speech),
    ...page.gestures.map(
      ({ title, text }) =>
        GESTURE_BOX.height +
        Math.max(
          34,
          lines(title, GESTURE_TYPE, GESTURE_BOX.width) + lines(text, SMALL_TYPE, GESTURE_BOX.width),
        ),
    ),
    notes.length > 0 ? NOTES_BOX.height + sum(notes) : 0,
    lines(page.hint, SMALL_TYPE),
    lines(page.later, SMALL_TYPE),
    spoken(page.closing),
  ].filter(Boolean);
  return sum(parts) + GAP * (parts.length - 1);
}

/** Gathers the items into the fewest runs that each fit, in order. */
function runsOf<T>(items: readonly T[], fits: (run: T[]) => boolean): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const last = runs.at(-1);
    if (last && fits([...last, item])) last.push(item);
    else runs.push([item]);
  }
  return runs;
}

function inSmallPrint(passage: Passage): Passage {
  return passage.kind === 'gesture'
    ? { kind: 'note', text: passage.text, outcome: passage.title, seen: false }
    : passage;
}

export function typeset(
  script: readonly Passage[],
  room: PageRoom,
): { size: number; pages: [Page, ...Page[]] } {
  const unseen = script.filter((passage) => !('seen' in passage && passage.seen));
  for (const passages of [script, unseen, unseen.map(inSmallPrint)]) {
    const page = pageOf(passages);
    const size = SPEECH_SIZES.find((tried) => heightOf(page, tried, room) <= room.height);
    if (size) return { size, pages: [page] };
  }
  const size = room.mostHeight > room.height ? READING_SIZE : SMALLEST_SPEECH;
  const fits = (run: readonly Passage[]): boolean => heightOf(pageOf(run), size, room) <= room.mostHeight;
  const pieces = unseen.flatMap((passage) => {
    const piece = (clauses: string[]): Passage => ({ ...passage, text: clauses.join('').trim() });
    if (fits([passage]) || passage.kind === 'gesture') return passage;
    return runsOf(passage.text.match(CLAUSES)?.filter(Boolean) ?? [], (run) => fits([piece(run)])).map(piece);
  });
  const [first = [], ...rest] = runsOf(pieces, fits);
  return { size, pages: [pageOf(first), ...rest.map(pageOf)] };
}
