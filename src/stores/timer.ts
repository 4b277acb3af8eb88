import { create } from 'zustand';
import {
  extendClock,
  followGame,
  newTimer,
  pauseClock,
  refitClocks,
  resetClock,
  startClock,
  timerAt,
  type Conditions,
  type GameMoment,
  type Preset,
  type Timer,
  type TimerSettings,
} from '../engine/timer';
import { useSettings } from './settings';
import { ringIfDue, syncLockScreenAlarm } from './timerAlarm';

interface TimerStore extends Timer {
  show: (preset: Preset) => void;
  start: (preset: Preset) => void;
  pause: (preset: Preset) => void;
  reset: (preset: Preset) => void;
  extend: (preset: Preset) => void;
  follow: (moment: GameMoment | null) => void;
  clear: () => void;
  /** Reads the time again. */
  tick: () => void;
}

export const useTimer = create<TimerStore>(() => ({
  ...newTimer(null, useSettings.getState()),
  show: (preset) => change((timer) => ({ ...timer, preset })),
  start: (preset) => change((timer, conditions) => startClock(timer, preset, conditions)),
  pause: (preset) => change((timer) => pauseClock(timer, preset)),
  reset: (preset) => change((timer, conditions) => resetClock(timer, preset, conditions)),
  extend: (preset) => change((timer, conditions) => extendClock(timer, preset, conditions)),
  follow: (moment) => change((timer, conditions) => followGame(timer, moment, conditions)),
  clear: () => change((_, { settings }) => newTimer(null, settings)),
  tick: () => change((timer) => timer),
}));

let nextTick: ReturnType<typeof setTimeout> | undefined;

/** Wakes when a shown second next changes, and not at all while nothing runs. */
function scheduleTick({ clocks, tick }: TimerStore): void {
  clearTimeout(nextTick);
  const waits = Object.values(clocks).flatMap(({ status, remainingMs }) =>
    status === 'running' ? remainingMs % 1000 || 1000 : [],
  );
  if (waits.length > 0) nextTick = setTimeout(tick, Math.min(...waits));
}

function change(step: (timer: Timer, conditions: Conditions) => Timer): void {
  const now = Date.now();
  const before = useTimer.getState();
  ringIfDue(before, now);
  useTimer.setState(step(timerAt(before, now), { settings: useSettings.getState(), now }));
  scheduleTick(useTimer.getState());
  syncLockScreenAlarm(useTimer.getState());
}

const LENGTHS = ['dayMs', 'nightMs', 'defenseMs', 'dayShrinkMs'] as const;

export function fitClocksToSettings(settings: TimerSettings, before: TimerSettings): void {
  if (LENGTHS.some((length) => settings[length] !== before[length])) change(refitClocks);
  else syncLockScreenAlarm(useTimer.getState());
}
