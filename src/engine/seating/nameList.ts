// Reads a list of names as people copy one: from a chat, a note or a spreadsheet.
import { cleanText } from '../names';

const LINE_BREAKS = /[\n\r\v\f\u0085\u2028\u2029]+/;
/** A quoted stretch, or else all up to a separator: Western, East Asian or Arabic. */
const CELL = /\s*["“„](?:[^"“”]|"")*["“”]\s*(?=[\t,;|，、；،؛]|$)|[^\t,;|，、；،؛•]+/g;
const QUOTED = /^["“„](.*)["“”]$/;
const BULLET = /^(?:(?:[-*+>–—·•◦‣⁃∙▪▫■□●○☐☑☒✓✔\uf0b7]\ufe0f?|\[[ xX]?\])\s*)+/;
/** "1. ", "(1)", "#1", "1 -", "1 " or a keycap, but not the start of "2Pac". */
const NUMBER = /^(?:[#(]?\p{Nd}{1,2}(?:\s*[.):．）：\-–—]+|\s|$)|(?:\d\ufe0f?\u20e3)+|🔟)\s*/u;
const NUMBER_MID_LINE = /\s+(?=\(?\d{1,2}[.)]\s*\p{L})/gu;
const HEADING = /^(?:#|no\.|seats?|names?|players?|player names?|first names?|sep=)$/i;
const LAST_AND = /(?:^|\s)(?:and|&)\s/;

function withoutMarker(text: string): string {
  return text.replace(BULLET, '').replace(NUMBER, '');
}

function nameIn(cell: string): string {
  const text = cleanText(cell);
  const quoted = QUOTED.exec(text)?.[1];
  return withoutMarker(quoted === undefined ? text : cleanText(quoted.replace(/""/g, '"')));
}

/** Drops a lead-in, such as "Tonight:". */
function withoutLabel(line: string): string {
  return line.replace(/^\s*\p{L}[^:：,;\t]*[:：](?:\s|$)/u, '');
}

function namesIn(line: string): string[] {
  const text = withoutLabel(line);
  const numbered = NUMBER.test(cleanText(text));
  const cells = (numbered ? text.replace(NUMBER_MID_LINE, '\t') : text).match(CELL) ?? [];
  const names = cells.map(nameIn).filter(Boolean);
  const last = names.length > 1 && text.includes(',') ? (names.at(-1) ?? '') : '';
  if (!LAST_AND.test(last)) return names;
  return [
    ...names.slice(0, -1),
    ...last
      .replace(/(\p{L}{2})\.$/u, '$1')
      .split(LAST_AND)
      .filter(Boolean),
  ];
}

export function parseNameList(text: string): string[] {
  return text
    .split(LINE_BREAKS)
    .flatMap(namesIn)
    .filter((name) => !HEADING.test(name));
}

/** Whether a field that held `before` has just had a list pasted in. A comma that is typed is only a comma. */
export function isPastedList(before: string, text: string): boolean {
  if (LINE_BREAKS.test(text) || text.includes('\t')) return true;
  const oneKey = Math.abs(text.length - before.length) <= 1 && text.slice(0, 2) === before.slice(0, 2);
  return !oneKey && parseNameList(text).length > Math.max(1, parseNameList(before).length);
}
