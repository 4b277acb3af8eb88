import { use, useEffect } from 'react';
import { useHiddenFromAppSwitcher, useScreenAwake } from '../../components/display';
import { Preloaded } from '../../components/kit';
import type { Phase } from '../../engine';
import { services } from '../../services';
import { useSettings } from '../../stores/settings';

/** During a game the phone stays awake, shows nothing in the app switcher, and can cover the night's rustling. */
export function useInGameDeviceEffects(phase: Phase): void {
  const running = phase !== 'over';
  const preloaded = use(Preloaded);
  const ambient = useSettings(({ ambience }) => ambience) && phase === 'night' && !preloaded;
  useScreenAwake(running);
  // Also on Game Over, which a wrong tap may have caused.
  useHiddenFromAppSwitcher();
  useEffect(() => (ambient ? services().sound.loopAmbience() : undefined), [ambient]);
}
