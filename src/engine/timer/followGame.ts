import { run } from './clock';
import {
  eachClock,
  newTimer,
  pauseClock,
  PRESETS,
  refitClocks,
  resetClock,
  startClock,
  type Conditions,
  type GameMoment,
  type Timer,
  type TimerSnapshot,
} from './timer';

const MOST_SNAPSHOTS = 200;

function samePhase(a: GameMoment | null, b: GameMoment | null): boolean {
  return a?.gameId === b?.gameId && a?.phase === b?.phase && a?.round === b?.round;
}

/** Nothing between the two moments starts, stops or resets a clock. */
function sameStretch(a: GameMoment | null, b: GameMoment | null): boolean {
  return samePhase(a, b) && a?.floor === b?.floor && a?.eliminations === b?.eliminations;
}

function sameLengths(a: GameMoment, b: GameMoment): boolean {
  return (
    a.dayLimitMs === b.dayLimitMs &&
    PRESETS.every((preset) => a.lengths?.[`${preset}Ms`] === b.lengths?.[`${preset}Ms`])
  );
}

function followFloor(
  timer: Timer,
  last: GameMoment,
  { floor, eliminations }: GameMoment,
  conditions: Conditions,
): Timer {
  let next = timer;
  if (last.floor === 'defense') next = { ...resetClock(next, 'defense', conditions), preset: 'day' };
  if (floor === 'defense') next = startClock(resetClock(next, 'defense', conditions), 'defense', conditions);
  // Every elimination stops the day, so that a clock which runs on can't give away a second vote.
  else if (floor === 'closed' || eliminations > last.eliminations) next = pauseClock(next, 'day');

  const interrupted =
    next.clocks.day.status === 'paused' && (timer.dayInterrupted || timer.clocks.day.status === 'running');
  if (interrupted && floor === 'open')
    return { ...startClock(next, 'day', conditions), dayInterrupted: false };
  return { ...next, dayInterrupted: interrupted };
}

/** A new phase resets every clock. Only an accusation starts one, so no alarm surprises a sleeping table. */
function moveTo(timer: Timer, moment: GameMoment | null, conditions: Conditions): Timer {
  const last = timer.moment;
  if (!last || !moment || !samePhase(last, moment)) return newTimer(moment, conditions.settings);
  const moved = { ...timer, moment };
  const fitted = sameLengths(last, moment) ? moved : refitClocks(moved, conditions);
  return sameStretch(last, moment) ? fitted : followFloor(fitted, last, moment, conditions);
}

function resume({ clocks, ...snapshot }: TimerSnapshot, now: number): TimerSnapshot {
  return {
    ...snapshot,
    clocks: eachClock((preset) =>
      clocks[preset].status === 'running' ? run(clocks[preset], now) : clocks[preset],
    ),
  };
}

function hasReached(moment: GameMoment | null, other: GameMoment | null): boolean {
  return moment !== null && moment.gameId === other?.gameId && moment.eventCount >= other.eventCount;
}

/** A game that comes back to a moment, by an undo or from another game, finds the clocks as it left them. */
export function followGame(timer: Timer, moment: GameMoment | null, conditions: Conditions): Timer {
  if (!timer.moment && !moment) return timer;
  const { preset, clocks, moment: last, dayInterrupted } = timer;
  const snapshots = sameStretch(last, moment)
    ? timer.snapshots
    : [...timer.snapshots, { preset, clocks, moment: last, dayInterrupted }].slice(-MOST_SNAPSHOTS);
  if (hasReached(moment, last)) return { ...moveTo(timer, moment, conditions), snapshots };

  const left = snapshots.find((snapshot) => hasReached(snapshot.moment, moment));
  return {
    ...moveTo(left ? { ...timer, ...resume(left, conditions.now) } : timer, moment, conditions),
    snapshots: snapshots.filter((snapshot) => !hasReached(snapshot.moment, moment)),
  };
}
