/** "4:05". Rounds up, so that 0:00 shows only when time is up. */
export function formatClock(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const WITH_SEPARATOR = /^(\d*)\s*[:.,' ]\s*([0-5]\d)$/;
const WITH_UNITS = /^(?=\d)(?:(\d+)\s*(?:m|mins?|minutes?|$))?\s*(?:(\d+)\s*(?:s|secs?|seconds?|$))?$/;

/**
 * Reads "1:30", "1.30", "90s" or "1 min 30", and gives null for anything else. A bare number is minutes
 * up to `mostMinutes`, the longest that anyone would mean for this clock, and seconds above it.
 */
export function parseClock(text: string, mostMinutes: number): number | null {
  const plain = text.normalize('NFKC').trim().toLowerCase();
  if (/^\d+$/.test(plain) && Number(plain) > mostMinutes) return Number(plain) * 1000;
  const match = WITH_SEPARATOR.exec(plain) ?? WITH_UNITS.exec(plain);
  return match && (Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0)) * 1000;
}
