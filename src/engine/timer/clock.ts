export interface Clock {
  status: 'idle' | 'running' | 'paused' | 'done';
  totalMs: number;
  remainingMs: number;
  /** While it runs this is the truth, so a late or missed tick loses no time. */
  endsAt: number | null;
}

const EXTENSION_MS = 30_000;

export function freshClock(totalMs: number): Clock {
  return { status: 'idle', totalMs, remainingMs: totalMs, endsAt: null };
}

export function clockAt(clock: Clock, now: number): Clock {
  if (clock.endsAt === null) return clock;
  if (now >= clock.endsAt) return { ...clock, status: 'done', remainingMs: 0, endsAt: null };
  // A phone whose time is set back gives the table no extra time.
  return run({ ...clock, remainingMs: Math.min(clock.remainingMs, clock.endsAt - now) }, now);
}

export function run(clock: Clock, now: number): Clock {
  return { ...clock, status: 'running', endsAt: now + clock.remainingMs };
}

export function hold(clock: Clock): Clock {
  return clock.status === 'running' ? { ...clock, status: 'paused', endsAt: null } : clock;
}

export function extended(clock: Clock): Clock {
  const remainingMs = clock.remainingMs + EXTENSION_MS;
  return {
    status: clock.status === 'done' ? 'paused' : clock.status,
    totalMs: Math.max(clock.totalMs, remainingMs),
    remainingMs,
    endsAt: clock.endsAt === null ? null : clock.endsAt + EXTENSION_MS,
  };
}
