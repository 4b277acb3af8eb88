// Left alone, a Hebrew or Arabic name turns its whole line around, and trades places with the next one.
import { Children, isValidElement, type ReactNode } from 'react';

const LETTER = '[\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc\\u{10800}-\\u{10fff}\\u{1e800}-\\u{1efff}]';
const NAME = `${LETTER}(?:[ \\d'’"\\u200c\\u200d-]*${LETTER})*`;
/** Those of the app's languages. */
const OUR_LETTERS = 'A-Za-z\\u3000-\\u9fff';
/** Inside brackets or quotation marks, a note would take the closing one to its far side. */
const STILL_OPEN = '[(（“„«][^)）”“»]*';
const NOTE = `(?<=: |：)(?<!${STILL_OPEN})${LETTER}[^${OUR_LETTERS}]*$`;

const RIGHT_TO_LEFT = new RegExp(LETTER, 'u');
const PASSAGES = new RegExp(`${NOTE}|${NAME}`, 'gu');
const LEFT_TO_RIGHT = new RegExp(`[${OUR_LETTERS}]`);

const LEFT_TO_RIGHT_MARK = '\u200e';
const ISOLATED = '\u2067$&\u2069';

function isRightToLeft(part: ReactNode): part is string {
  return typeof part === 'string' && RIGHT_TO_LEFT.test(part);
}

function fenced(part: ReactNode): ReactNode {
  return isRightToLeft(part) && LEFT_TO_RIGHT.test(part)
    ? LEFT_TO_RIGHT_MARK + part.replace(PASSAGES, ISOLATED)
    : part;
}

export function hasRightToLeft(children: ReactNode): boolean {
  return Array.isArray(children) ? children.some(isRightToLeft) : isRightToLeft(children);
}

/** Keeps a sentence running left to right around the right-to-left words in it. */
export function inReadingOrder(children: ReactNode): ReactNode {
  const parts = Children.toArray(children);
  return parts.some(isValidElement) ? parts.map(fenced) : fenced(parts.join(''));
}
