import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { phrase, type Phrase } from './messages/phrase';

export const MAX_NAME_LENGTH = 20;

/** Nothing past this is read, since normalizing stacked accents takes quadratic time. The longest note fits. */
const MAX_RAW_LENGTH = 4000;
/** Twice the longest emoji. Stacked accents can make one character as long as anyone likes. */
const MAX_CHARACTER_UNITS = 32;

const SPACES = /[\s\p{Cc}\u2800\u3164\uffa0]+/gu;
// Joiners and variation selectors stay: emoji and several scripts are spelled with them.
const STRAY_FORMATTING = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** Unicode's stream-safe format allows 30 accents on a letter. A joiner between them doesn't end the pile. */
const PILED_ACCENTS = /([\p{M}\p{Join_Control}]{30})[\p{M}\p{Join_Control}]+/gu;

/** Drawing a pile of accents takes seconds. */
export function withoutAccentPiles(text: string): string {
  return text.replace(PILED_ACCENTS, '$1');
}

/** Typed or pasted text as one tidy line; empty when none of it can be seen. */
export function cleanText(raw: string): string {
  const text = raw
    .slice(0, MAX_RAW_LENGTH)
    .replace(STRAY_FORMATTING, '')
    .normalize('NFC')
    .replace(SPACES, ' ')
    .trim();
  return text.replace(INVISIBLE, '').trim() === '' ? '' : text;
}

/** Equal for names that a person would take for the same. */
export function nameKey(name: string): string {
  return cleanText(name.slice(0, MAX_RAW_LENGTH).normalize('NFKC').replace(INVISIBLE, ''))
    .replace(/[‘’ʼ]/g, "'")
    .toUpperCase()
    .toLowerCase();
}

/** Characters as a person sees them: an emoji is one. A tower of accents counts for all that it is made of. */
export function characterCount(text: string): number {
  if (text.length >= MAX_RAW_LENGTH) return text.length;
  let count = 0;
  for (const { length } of splitGraphemes(text)) count += length > MAX_CHARACTER_UNITS ? length : 1;
  return count;
}

export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name.slice(0, MAX_CHARACTER_UNITS).toUpperCase());
  return first;
}

/** The name that a seat plays under; `seat` counts from zero. */
export function seatName(raw: string, seat: number): string {
  return cleanText(raw) || `Seat ${seat + 1}`;
}

/** This seat's "Seat N", or the next that none of the others has. */
export function freeSeatName(seat: number, otherNames: readonly string[]): string {
  const name = seatName('', seat);
  return nameProblem(name, otherNames) ? freeSeatName(seat + 1, otherNames) : name;
}

const SEAT_NAME = /^seat (\d+)$/i;

/** "Seat 4" is no name. It is stored in English whatever the language, so that it can always be recognized. */
export function isNameless(name: string): boolean {
  return name === '' || SEAT_NAME.test(name);
}

/** The number in a name that `seatName` gave, so that it can be said in any language. */
export function seatNumberIn(name: string): number | null {
  const seat = /^Seat ([1-9]\d?)$/.exec(name)?.[1];
  return seat ? Number(seat) : null;
}

/** Why a cleaned name can't join these others, or null. */
export function nameProblem(name: string, otherNames: readonly string[]): Phrase | null {
  if (characterCount(name) > MAX_NAME_LENGTH) return phrase('seating.nameTooLong', { most: MAX_NAME_LENGTH });
  const key = nameKey(name);
  const taken = otherNames.find((other) => nameKey(other) === key);
  return taken === undefined ? null : phrase('seating.nameTaken', { name: taken });
}
