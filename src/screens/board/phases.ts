import type { Phase } from '../../engine';
import type { SkyName } from '../../theme';

interface PhaseLook {
  icon: string;
  sky: SkyName;
}

export function lookOf(phase: Phase): PhaseLook {
  if (phase === 'day') return { icon: 'white-balance-sunny', sky: 'day' };
  if (phase === 'dawn') return { icon: 'weather-sunset-up', sky: 'dawn' };
  return { icon: 'weather-night', sky: 'night' };
}
