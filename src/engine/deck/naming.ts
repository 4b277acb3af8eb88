import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { phrase, type Phrase } from '../messages/phrase';
import type { Render } from '../messages/render';
import { characterCount, cleanText, nameKey } from '../names';

const MAX_DECK_NAME_LENGTH = 40;
/** No cleaned name holds a line break, so one can mark the name's place in a message. */
const NAME_MARK = '\n';

export function deckNameProblem(raw: string, takenNames: readonly string[] = []): Phrase | null {
  const length = characterCount(cleanText(raw));
  if (length === 0) return phrase('decks.nameMissing');
  if (length > MAX_DECK_NAME_LENGTH) return phrase('decks.nameTooLong', { most: MAX_DECK_NAME_LENGTH });
  const key = nameKey(raw);
  const name = takenNames.find((taken) => nameKey(taken) === key);
  return name === undefined ? null : phrase('decks.nameTaken', { name });
}

/** "Friday copy", then "Friday copy 2": the first that is free, cut to fit. */
export function copyName(name: string, takenNames: readonly string[], render: Render): string {
  const around = (copy: number): string[] =>
    render(phrase('decks.copyName', { name: NAME_MARK, copy })).split(NAME_MARK);
  const [before = '', after = ''] = around(Number(/\d+$/.exec(name) ?? 1));
  const isCopy = name.startsWith(before) && name.endsWith(after);
  const stem = [...splitGraphemes(isCopy ? name.slice(before.length, name.length - after.length) : name)];
  const taken = new Set(takenNames.map(nameKey));
  for (let copy = 1; ; copy++) {
    const parts = around(copy);
    const room = MAX_DECK_NAME_LENGTH - characterCount(parts.join(''));
    const candidate = parts.join(stem.slice(0, room).join('').trimEnd());
    if (!taken.has(nameKey(candidate))) return candidate;
  }
}
