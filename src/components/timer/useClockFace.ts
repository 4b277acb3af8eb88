import type { Clock, Preset } from '../../engine/timer';
import { t } from '../../services/words';
import { useTimer } from '../../stores/timer';
import { formatClock } from './clockText';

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
    label: t(`timer.face.${preset}`, { time: digits }),
    urgent: clock.status !== 'idle' && clock.remainingMs <= LAST_MOMENTS_MS,
  };
}
