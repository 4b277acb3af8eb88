import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { characterCount, cleanText } from '../names';

const MAX_DECK_NAME_LENGTH = 40;

export function deckNameProblem(raw: string): string | null {
  const length = characterCount(cleanText(raw));
  if (length === 0) return 'Give the deck a name.';
  return length > MAX_DECK_NAME_LENGTH
    ? `A deck's name can have ${MAX_DECK_NAME_LENGTH} characters at most.`
    : null;
}

/** "Friday copy", then "Friday copy 2": the first that is free, cut to fit. */
export function copyName(name: string, takenNames: readonly string[]): string {
  const stem = [...splitGraphemes(name.replace(/ copy( \d+)?$/, ''))];
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 ? ' copy' : ` copy ${copy}`;
    const candidate =
      stem
        .slice(0, MAX_DECK_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!takenNames.includes(candidate)) return candidate;
  }
}
