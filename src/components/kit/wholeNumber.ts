/** Reads a whole number as people type or paste it: with spaces, a plus, any dash, or full-width digits. */
export function parseWholeNumber(text: string): number | null {
  const plain = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−–—]/, '-');
  if (!/^[+-]?\s*\d+$/.test(plain)) return null;
  return Number(plain.replace(/\s/g, '')) || 0;
}
