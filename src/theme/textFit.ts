// Only iOS and Android can shrink text to fit, and Android breaks words to do it. So sizes are worked out beforehand.

/** In ems: for each letter, the wider of Fredoka and Outfit in semi-bold. */
const LETTER_WIDTHS: [letters: string, ems: number][] = [
  [' \u00a0ijlI.,:;·‘’‚!¡', 0.29],
  ['frst1-“”„(){}/\\"\'', 0.45],
  ['cekxzJ?¿', 0.54],
  ['abdghnopquvyßLSZ23456789<>=+$×–«»', 0.59],
  ['BEFPRT0', 0.65],
  ['ACDHKNUVXY', 0.74],
  ['wGOQ…#', 0.8],
  ['mM', 0.87],
];
const EMS = new Map(LETTER_WIDTHS.flatMap(([letters, ems]) => [...letters].map((letter) => [letter, ems])));

/** Greek, Cyrillic, Hebrew and Arabic. Any other letter is taken for a square. */
const ALPHABETIC = /[\u0370-\u06ff]/;
const UNACCENTED = /^[ -~’“”…]*$/;
const ACCENTS = /[\u0300-\u036f]/g;
const CHINESE = '\\u2e80-\\u9fff\\uff00-\\uff60';
/** No line begins with a mark that closes, or ends with one that opens. */
const CHINESE_CHARACTER = `[“‘（「《]*[${CHINESE}][。，、；：！？…”’）」》]*`;
/** What stays on one line, with the space after it: a Chinese character, or a word as far as its hyphen. */
const UNBROKEN = new RegExp(`${CHINESE_CHARACTER} *|[^ ${CHINESE}-]*[。，、；：！？）」》]*[- ]*`, 'g');

/** In ems, and rather too much than too little. */
export function textWidth(text: string): number {
  const bare = UNACCENTED.test(text) ? text : text.normalize('NFD').replace(ACCENTS, '').normalize('NFC');
  let width = 0;
  for (const letter of bare) width += EMS.get(letter) ?? (ALPHABETIC.test(letter) ? 0.7 : 1);
  return width;
}

const SPACE = textWidth(' ');

/** A paragraph is tried in several sizes and on several pages. */
const measured = new Map<string, { width: number; spaces: number }[]>();
const MOST_MEASURED = 300;

function wordsOf(paragraph: string): { width: number; spaces: number }[] {
  if (measured.size > MOST_MEASURED) measured.clear();
  const words =
    measured.get(paragraph) ??
    (paragraph.match(UNBROKEN) ?? []).map((word) => {
      const letters = word.trimEnd();
      return { width: textWidth(letters), spaces: word.length - letters.length };
    });
  measured.set(paragraph, words);
  return words;
}

/** A word that is wider than the line adds `ifBroken` lines. */
export function lineCount(text: string, emsPerLine: number, ifBroken = 1): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = 0;
    lines++;
    for (const { width, spaces } of wordsOf(paragraph)) {
      if (width > emsPerLine) lines += ifBroken;
      if (width > 0 && used > 0 && used + width > emsPerLine) [lines, used] = [lines + 1, 0];
      used += width + spaces * SPACE;
    }
  }
  return lines;
}

interface Room {
  width: number;
  lines: number;
  largest: number;
  smallest: number;
}

/** The largest size at which the text fits with its words whole, and how many lines it then takes. */
export function fitText(text: string, room: Room): { fontSize: number; lines: number } {
  for (let fontSize = room.largest; fontSize >= room.smallest; fontSize -= 0.5) {
    const lines = lineCount(text, room.width / fontSize, Infinity);
    if (lines <= room.lines) return { fontSize, lines };
  }
  return { fontSize: room.smallest, lines: room.lines };
}
