import type { Phase } from '../../engine/game/record';
import type { SkyName } from '../../theme';

interface PhaseLook {
  name: string;
  icon: string;
  sky: SkyName;
}

export function lookOf(phase: Phase): PhaseLook {
  if (phase === 'day') return { name: 'Day', icon: 'white-balance-sunny', sky: 'day' };
  if (phase === 'dawn') return { name: 'Dawn', icon: 'weather-sunset-up', sky: 'dawn' };
  return { name: 'Night', icon: 'weather-night', sky: 'night' };
}
