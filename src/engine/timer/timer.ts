import { clockAt, extended, freshClock, hold, run, type Clock } from './clock';

export const PRESETS = ['day', 'night', 'defense'] as const;
export type Preset = (typeof PRESETS)[number];

export const MIN_CLOCK_MS = 5000;
export const MAX_CLOCK_MS = 3_600_000;
export const MAX_SHRINK_MS = 300_000;
/** Shrinking stops here. */
export const SHORTEST_DAY_MS = 60_000;
/** No night call can be made in less. */
export const SHORTEST_CALL_MS = 15_000;

export interface TimerSettings {
  dayMs: number;
  nightMs: number;
  defenseMs: number;
  dayShrinkMs: number;
  clockRunsInDefense: boolean;
}

/** As much of a running game as the clocks care about. */
export interface GameMoment {
  gameId: string;
  /** Falls when a move is taken back. */
  eventCount: number;
  phase: 'night' | 'day';
  round: number;
  /** `closed` once the table is told that no vote is left; null at night, and while a role is asked. */
  floor: 'open' | 'defense' | 'closed' | null;
  eliminations: number;
  dayLimitMs: number | null;
  /** The game's own, in place of the settings'. */
  lengths?: Partial<TimerSettings>;
}

export interface TimerSnapshot {
  /** The clock on show. */
  preset: Preset;
  clocks: Record<Preset, Clock>;
  moment: GameMoment | null;
  /** The game paused the day, and will start it again when the floor opens. */
  dayInterrupted: boolean;
}

export interface Timer extends TimerSnapshot {
  /** How the clocks stood each time that a game moved them on, oldest first. */
  snapshots: readonly TimerSnapshot[];
}

export interface Conditions {
  settings: TimerSettings;
  now: number;
}

export function eachClock(make: (preset: Preset) => Clock): Timer['clocks'] {
  return { day: make('day'), night: make('night'), defense: make('defense') };
}

function withClock(timer: Timer, preset: Preset, clock: Clock): Timer {
  return { ...timer, clocks: { ...timer.clocks, [preset]: clock } };
}

export function dayLengthMs(round: number, { dayMs, dayShrinkMs }: TimerSettings): number {
  return Math.min(dayMs, Math.max(SHORTEST_DAY_MS, dayMs - (round - 1) * dayShrinkMs));
}

export function nightLengthMs(calls: number, { nightMs }: Pick<TimerSettings, 'nightMs'>): number {
  return Math.max(nightMs, calls * SHORTEST_CALL_MS);
}

function wound(preset: Preset, moment: GameMoment | null, usual: TimerSettings): Clock {
  const settings = { ...usual, ...moment?.lengths };
  if (preset !== 'day' || !moment) return freshClock(settings[`${preset}Ms`]);
  return freshClock(Math.min(dayLengthMs(moment.round, settings), moment.dayLimitMs ?? Infinity));
}

export function newTimer(moment: GameMoment | null, settings: TimerSettings): Timer {
  return {
    preset: moment?.floor === 'defense' ? 'defense' : (moment?.phase ?? 'day'),
    clocks: eachClock((preset) => wound(preset, moment, settings)),
    moment,
    dayInterrupted: false,
    snapshots: [],
  };
}

/** Every other change expects a timer that has been brought up to `now` by this one. */
export function timerAt(timer: Timer, now: number): Timer {
  return { ...timer, clocks: eachClock((preset) => clockAt(timer.clocks[preset], now)) };
}

export function resetClock(timer: Timer, preset: Preset, { settings }: Conditions): Timer {
  return withClock(timer, preset, wound(preset, timer.moment, settings));
}

export function pauseClock(timer: Timer, preset: Preset): Timer {
  return withClock(timer, preset, hold(timer.clocks[preset]));
}

/** One clock runs at a time, unless the day is set to run through a defense. */
export function startClock(timer: Timer, preset: Preset, { settings, now }: Conditions): Timer {
  const clocks = eachClock((other) => {
    const clock = timer.clocks[other];
    if (other === preset)
      return run(clock.status === 'done' ? wound(preset, timer.moment, settings) : clock, now);
    const together = settings.clockRunsInDefense && preset !== 'night' && other !== 'night';
    return together ? clock : hold(clock);
  });
  return { ...timer, preset, clocks };
}

/** Time that is added at zero starts at once. */
export function extendClock(timer: Timer, preset: Preset, conditions: Conditions): Timer {
  const longer = withClock(timer, preset, extended(timer.clocks[preset]));
  return timer.clocks[preset].status === 'done' ? startClock(longer, preset, conditions) : longer;
}

/** New lengths reach only the clocks that have not been started. */
export function refitClocks(timer: Timer, { settings }: Conditions): Timer {
  const clocks = eachClock((preset) =>
    timer.clocks[preset].status === 'idle' ? wound(preset, timer.moment, settings) : timer.clocks[preset],
  );
  return { ...timer, clocks };
}
