// Only iOS and Android can shrink text to fit, and Android breaks words to do it. So sizes are worked out beforehand.

/** In ems: for each letter, the wider of Fredoka and Outfit in semi-bold. */
const LETTER_WIDTHS: [letters: string, ems: number][] = [
  [' ijlI.,’!', 0.29],
  ['frst1-', 0.45],
  ['cekxzJ', 0.54],
  ['abdghnopquvyßLSZ23456789', 0.59],
  ['BEFPRT0', 0.65],
  ['ACDHKNUVXY', 0.74],
  ['wGOQ', 0.8],
  ['mM', 0.87],
];
const EMS = new Map(LETTER_WIDTHS.flatMap(([letters, ems]) => [...letters].map((letter) => [letter, ems])));

const ACCENTS = /[\u0300-\u036f]/g;
/** What stays on one line, with the space after it: a Chinese character, or a word as far as its hyphen. */
const UNBROKEN = /[\u2e80-\u9fff]\s*|[^\s\u2e80-\u9fff-]*[-\s]*/g;

/** In ems, and rather too much than too little. */
export function textWidth(text: string): number {
  return [...text.normalize('NFD').replace(ACCENTS, '')].reduce(
    (sum, letter) => sum + (EMS.get(letter) ?? 1),
    0,
  );
}

/** Infinity if a word would have to break. */
function linesOf(text: string, emsPerLine: number): number {
  let lines = 1;
  let used = 0;
  for (const word of text.match(UNBROKEN) ?? []) {
    const width = textWidth(word.trimEnd());
    if (width > emsPerLine) return Infinity;
    if (width > 0 && used + width > emsPerLine) [lines, used] = [lines + 1, 0];
    used += textWidth(word);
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
    const lines = linesOf(text, room.width / fontSize);
    if (lines <= room.lines) return { fontSize, lines };
  }
  return { fontSize: room.smallest, lines: room.lines };
}
