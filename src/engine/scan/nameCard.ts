import { characterCount, cleanText, MAX_NAME_LENGTH } from '../names';

/** What a reader makes of a card's edges and of specks. */
const SMUDGES = /^[ -@[-`{-¿\u2010-\u205e]+|[ -/:-@[-`{-¿\u2010-\u205e]+$/g;
/** The card back is often still in view when the name step begins. */
const PRINTED_ON_CARD_BACKS = /ultimate|were ?wolf|extreme/i;

/** The name in a line that the reader made out, or null when it can't be one. */
export function nameOnCard(line: string | null): string | null {
  const name = cleanText(line ?? '').replace(SMUDGES, '');
  const length = characterCount(name);
  return length < 2 || length > MAX_NAME_LENGTH || PRINTED_ON_CARD_BACKS.test(name) ? null : name;
}

export interface NameReading {
  /** The name to offer. */
  shown: string | null;
  latest: string | null;
}

export const NO_READING: NameReading = { shown: null, latest: null };

/** The first name is offered at once. Another must be read twice running, or it could change under a thumb. */
export function afterRead(reading: NameReading, line: string | null): NameReading {
  const latest = nameOnCard(line);
  if (latest === null) return { ...reading, latest };
  const trusted = reading.shown === null || latest === reading.latest;
  return { shown: trusted ? latest : reading.shown, latest };
}
