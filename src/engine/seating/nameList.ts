// Reads a list of names as people copy one: from a chat, a note or a spreadsheet.
import { cleanText } from '../names';

const LINE_BREAKS = /[\n\r\v\f\u0085\u2028\u2029]+/;
/** Western, East Asian and Arabic. */
const SEPARATORS = '\t,;|•，、；،؛';
const CELL = new RegExp(
  `[${SEPARATORS}]( *["“„](?:[^"“”]|"")*["“”] *(?=[${SEPARATORS}]|$)|[^${SEPARATORS}]*)`,
  'g',
);
const QUOTED = /^["“„](.*)["“”]$/;
const BOLD = /(\*{1,2})(\S[^*]*)\1$/;
const BULLET = /^(?:(?:[-*+>–—·◦‣⁃∙▪▫■□●○☐☑☒✓✔\uf0b7]\ufe0f?|\[[ xX]?\])\s*)+/;
/** "1. ", "(1)", "#1", "1 -", "1 " or a keycap, but not the start of "2Pac". */
const NUMBER = /^(?:[#(]?\p{Nd}{1,2}(?:\.0+$|\s*[.):．）：\-–—]+|\s|$)|(?:\d\ufe0f?\u20e3)+|🔟)\s*/u;
const NUMBER_MID_LINE = /\s(?=\(?\d{1,2}[.)]\s*\p{L})/gu;
/** "Tonight:", or the fence around a block of Markdown. */
const LEAD_IN = /^\s*(?:\p{L}[^:：,;\t]*[:：](?: |$)|```.*)/u;
const NAME_HEADING = /^(?:(?:player |first |full )?names?|players?)$/i;
const LAST_AND = /(?:^|\s)(?:and|&)\s/;

function nameIn(cell: string): string {
  const text = cleanText(cell);
  const unquoted = cleanText(QUOTED.exec(text)?.[1]?.replace(/""/g, '"') ?? text);
  return unquoted.replace(BOLD, '$2').replace(BULLET, '').replace(NUMBER, '');
}

/** Empty cells stay, so that the columns of a table line up. */
function cellsIn(line: string): string[] {
  const text = line.replace(LEAD_IN, '');
  const parted = NUMBER.test(cleanText(text)) ? text.replace(NUMBER_MID_LINE, '\t') : text;
  return Array.from(`\t${parted}`.matchAll(CELL), ([, cell = '']) => nameIn(cell));
}

function namesIn(line: string): string[] {
  const names = cellsIn(line).filter(Boolean);
  const last = names.length > 1 && line.includes(',') ? (names.at(-1) ?? '') : '';
  if (!LAST_AND.test(last)) return names;
  const lastTwo = last.replace(/(\p{L}{2})\.$/u, '$1').split(LAST_AND);
  return [...names.slice(0, -1), ...lastTwo.filter(Boolean)];
}

/** Where a "Name" heading is found, only what stands under it is read. */
export function parseNameList(text: string): string[] {
  const lines = text.split(LINE_BREAKS);
  const rows = lines.map(cellsIn);
  const isHeading = (cell: string): boolean => NAME_HEADING.test(cell);
  const top = rows.findIndex((cells) => cells.some(isHeading));
  const headings = rows[top] ?? [];
  if (headings.filter(Boolean).length < 2) return lines.slice(top + 1).flatMap(namesIn);
  const column = headings.findIndex(isHeading);
  return rows.slice(top + 1).flatMap((cells) => cells[column] || []);
}

/** Whether a field that held `before` has just had a list pasted in. A comma that is typed is only a comma. */
export function isPastedList(before: string, text: string): boolean {
  if (LINE_BREAKS.test(text) || text.includes('\t')) return true;
  const oneKey = Math.abs(text.length - before.length) <= 1 && text.slice(0, 2) === before.slice(0, 2);
  return !oneKey && namesIn(text).length > Math.max(1, namesIn(before).length);
}
