import type { Clock } from '../../engine/timer/clock';
import { formatClock } from '../../engine/timer/clockText';
import { PRESET_NAMES, type Preset } from '../../engine/timer/timer';
import { useTimer } from '../../stores/timer';

const LAST_MOMENTS_MS = 10_000;

interface ClockFace {
  clock: Clock;
  digits: string;
  label: string;
  urgent: boolean;
}

export function useClockFace(preset: Preset): ClockFace {
  const clock = useTimer((timer) => timer.clocks[preset]);
  const digits = formatClock(clock.remainingMs);
  return {
    clock,
    digits,
    label: `${PRESET_NAMES[preset]} clock, ${digits}`,
    urgent: clock.status !== 'idle' && clock.remainingMs <= LAST_MOMENTS_MS,
  };
}
