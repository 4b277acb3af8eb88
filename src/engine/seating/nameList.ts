// Reads a list of names as people copy one: from a chat, a note or a spreadsheet. A preview shows every guess.
import { parse } from 'papaparse';
import { phrase, type Phrase } from '../messages/phrase';
import { cleanText } from '../names';

/** Room for a spreadsheet of 68 rows and several columns. A field draws this much before it can refuse it. */
export const LONGEST_PASTE = 10_000;
const MOST_COLUMNS = 26;
/** Far more than a name may have, so that one which is too long can still be mended. */
const LONGEST_NAME = 400;

export interface FoundName {
  name: string;
  /** False for what looks like a title or a heading. */
  likely: boolean;
}

/** One way to take names from the text: a column, by its number from one, each whole line, or every cell. */
export interface Reading {
  from: number | 'lines' | 'cells';
  names: FoundName[];
}

export interface NameList {
  readings: Reading[];
  likeliest: Reading;
}

const LINE_BREAKS = /[\n\r\v\f\u0085\u2028\u2029]+/;
/** Western, East Asian and Arabic. Of two that part as many lines, the earlier is taken. */
const DELIMITERS = ['\t', ' | ', ...'|;；؛,，、،：', ': ', ' - ', ' – '];
/** A list on one line has no columns, and may mix these. */
const LIKE_A_COMMA = /[\t|;；؛，、،•]|, (?=")/g;
const CODE_FENCE = /^\s*```/;
const BOLD = /(\*{1,2})(\S[^*]*)\1$/;
const QUOTED = /^["“„](.*)["“”]$/;
/** A spreadsheet quotes a cell that holds a line break. */
const QUOTED_CELL = /(?<=^|[\t,;])"(?:[^"\t]|"")*"(?=$|[\t,;])/gm;
const BULLET = /^(?:(?:[-*+>–—•·◦‣⁃∙▪▫■□●○☐☑☒✓✔\uf0b7]\ufe0f?|\[[ xX]?\])\s*)+/;
/** "1. ", "(1)", "#1", "1 -", "1 " or a keycap, but not the start of "2Pac". */
const NUMBER = /^(?:[#(]?\p{Nd}{1,2}(?:\.0+$|\s*[.):．）：\-–—]+|\s|$)|(?:\d\ufe0f?\u20e3)+|🔟)\s*/u;
/** Where a list on one line goes on to its next item: before "2. Bo", or after "Tonight: ". */
const NEXT_ITEM = /\s(?=\(?\d{1,2}[.)]\s*\p{L})|(?<=\p{L}:)\s/u;
const LAST_AND = /(,[^,]*?)\s(?:and|&)\s([^,]*?)(?:(?<=\p{L}{2})\.)?$/u;
const RULE = /^[-:=\s]*$/;
const HEADING =
  /^(?:(?:player|first|full|given) )?names?$|^(?:player|student|guest|member|attendee|participant)s?$/i;

function nameIn(cell: string): string {
  const text = cleanText(cell.trim().slice(0, LONGEST_NAME)).replace(QUOTED, '$1').trim();
  return text.replace(RULE, '').replace(BOLD, '$2').replace(BULLET, '').replace(NUMBER, '');
}

function isListItem(line: string): boolean {
  const text = cleanText(line);
  return BULLET.test(text) || NUMBER.test(text);
}

function cellsOf(lines: readonly string[], delimiter: string): string[][] {
  // Line by line, so that one stray quotation mark can't swallow the names below it.
  return lines.map((line) => (parse<string[]>(line, { delimiter }).data[0] ?? []).map(nameIn));
}

/** Papa's own guess needs most lines to agree, and a title or a few remarks are enough to defeat it. */
function rowsOf(lines: readonly string[]): string[][] {
  const linesWith = (delimiter: string): number => lines.filter((line) => line.includes(delimiter)).length;
  return cellsOf(
    lines,
    DELIMITERS.reduce((best, next) => (linesWith(next) > linesWith(best) ? next : best)),
  );
}

function readOneLine(line: string): Reading {
  const items = line.replace(LAST_AND, '$1,$2').split(NEXT_ITEM);
  const names = items.flatMap((item) =>
    cellsOf([item.replace(LIKE_A_COMMA, ',')], ',')
      .flat()
      .map((name) => ({ name, likely: !item.endsWith(':') })),
  );
  return { from: 'cells', names: names.filter(({ name }) => name !== '') };
}

/** Names differ from each other, and have letters but no digits. */
function nameLikeness({ names }: Reading): number {
  const alike = names.filter(({ name, likely }) => likely && /\p{L}/u.test(name) && !/[\d@]/.test(name));
  return names.some(({ name }) => HEADING.test(name))
    ? Infinity
    : new Set(alike.map(({ name }) => name)).size;
}

function readLines(lines: readonly string[]): Reading[] {
  const table = rowsOf(lines);
  const underHeading = table.findIndex((cells) => cells.some((cell) => HEADING.test(cell))) + 1;
  // A bullet or number can leave empty cells before its name. Only under a heading are they a column.
  const rows = table.map((cells, row) =>
    underHeading === 0 && isListItem(lines[row] ?? '') ? cells.slice(cells.findIndex(Boolean)) : cells,
  );
  const top = Math.max(underHeading, lines.filter(isListItem).length > 1 ? lines.findIndex(isListItem) : 0);
  const reading = (from: Reading['from'], namesIn: (cells: string[]) => string[]): Reading => ({
    from,
    names: rows.flatMap((cells, row) => {
      const likely = row >= top && !(row === 0 && lines[0]?.trimEnd().endsWith(':'));
      return namesIn(cells).flatMap((name) => (name === '' ? [] : { name, likely }));
    }),
  });

  const width = Math.min(MOST_COLUMNS, Math.max(...rows.map((cells) => cells.length)));
  const columns = Array.from({ length: width }, (_, at) => reading(at, (cells) => cells.slice(at, at + 1)))
    .filter(({ names }) => names.length > 0)
    .map((column, at) => ({ ...column, from: at + 1 }));
  if (columns.length < 2) return columns;
  return [
    ...columns,
    reading('lines', (cells) => [cleanText(cells.join(' '))]),
    reading('cells', (cells) => cells),
  ];
}

/** A line break inside a cell starts no row, unless that cell is all that was copied. */
function linesOf(text: string): string[] {
  return text
    .replace(QUOTED_CELL, (cell) => {
      const parts = cell.split(LINE_BREAKS);
      return parts.length > 1 && cell === text.trim() ? cell.slice(1, -1) : parts.join(' ');
    })
    .split(LINE_BREAKS)
    .filter((line) => cleanText(line) !== '' && !CODE_FENCE.test(line));
}

/** Null when the text holds no name. */
function readNameList(text: string): NameList | null {
  const lines = linesOf(text);
  const readings = (lines.length > 1 ? readLines(lines) : lines.map(readOneLine)).filter(
    ({ names }) => names.length > 0,
  );
  const [first] = readings;
  if (!first) return null;
  const columns = readings.filter(({ from }) => typeof from === 'number');
  const likeliest = columns.reduce(
    (best, next) => (nameLikeness(next) > nameLikeness(best) ? next : best),
    first,
  );
  return { readings, likeliest };
}

/** Whether a field that held `before` has just had a list pasted in. A comma that is typed is only a comma. */
function isPastedList(before: string, text: string): boolean {
  if (LINE_BREAKS.test(text) || text.includes('\t')) return true;
  const oneKey = Math.abs(text.length - before.length) <= 1 && text.slice(0, 2) === before.slice(0, 2);
  const count = (line: string): number => readNameList(line)?.likeliest.names.length ?? 1;
  return !oneKey && count(text) > count(before);
}

/** A list that is pasted into the name in a field, or up against it, would run into it. */
function pastedPart(before: string, text: string): string {
  for (let cursor = before.length; cursor >= 0; cursor--) {
    const tail = before.slice(cursor);
    if (!text.startsWith(before.slice(0, cursor)) || !text.endsWith(tail)) continue;
    const pasted = text.slice(cursor, text.length - tail.length);
    const runsOn = cursor === 0 || /^[\p{Lu}\d•*-]/u.test(pasted);
    if (runsOn && (tail === '' || /\p{Ll}$/u.test(pasted))) return pasted;
  }
  return text;
}

/** What a name field that held `before` has been given. */
export function readEntry(
  before: string,
  text: string,
): { name: string } | { list: NameList } | { refusal: Phrase } {
  const tooLong = { refusal: phrase('seating.listTooLong') };
  if (text.length > LONGEST_PASTE) return tooLong;
  if (!isPastedList(before, text)) return text.length > LONGEST_NAME ? tooLong : { name: text };
  const list = readNameList(pastedPart(before, text));
  if (!list) return { refusal: phrase('seating.listEmpty') };
  // One cell of a spreadsheet is copied with a line break after it.
  const [only, ...others] = list.readings.flatMap(({ names }) => names);
  return only?.likely && others.length === 0 ? { name: only.name } : { list };
}
