/** Reads a command-line argument. */
export function wholeNumber(text: string, what: string, most: number): number {
  if (!/^\d+$/.test(text) || Number(text) > most)
    throw new Error(`${what} takes a whole number up to ${most}, not “${text}”.`);
  return Number(text);
}
