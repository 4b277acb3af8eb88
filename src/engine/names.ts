import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 20;

/** Stacked accents make one character as long as anyone likes; no real name needs more than this. */
const MAX_NAME_UNITS = 400;

const SPACES = /[\s\p{Cc}\u2800\u3164\uffa0]+/gu;
// Joiners and variation selectors stay: emoji and several scripts are spelled with them.
const STRAY_FORMATTING = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Typed or pasted text as one tidy line; empty when none of it can be seen. */
export function cleanText(raw: string): string {
  const text = raw.replace(STRAY_FORMATTING, '').normalize('NFC').replace(SPACES, ' ').trim();
  return text.replace(INVISIBLE, '').trim() === '' ? '' : text;
}

/** Equal for names that a person would take for the same. */
export function nameKey(name: string): string {
  return cleanText(name.normalize('NFKC').replace(INVISIBLE, ''))
    .replace(/[‘’ʼ]/g, "'")
    .toUpperCase()
    .toLowerCase();
}

/** Characters as a person sees them: an emoji is one. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}

export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name.toUpperCase());
  return first;
}

/** The name that a seat plays under; `seat` counts from zero. */
export function seatName(raw: string, seat: number): string {
  return cleanText(raw) || `Seat ${seat + 1}`;
}

/** Why a cleaned name can't join these others, or null. */
export function nameProblem(name: string, otherNames: readonly string[]): string | null {
  if (name.length > MAX_NAME_UNITS || characterCount(name) > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  const key = nameKey(name);
  const taken = otherNames.find((other) => nameKey(other) === key);
  return taken === undefined ? null : `${taken} is already at the table.`;
}
