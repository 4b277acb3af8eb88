import { useEffect } from 'react';
import type { Phase } from '../../engine/game/record';
import { services } from '../../services';
import { useSettings } from '../../stores/settings';

/** During a game the phone stays awake, shows nothing in the app switcher, and can cover the night's rustling. */
export function useInGameDeviceEffects(phase: Phase): void {
  const running = phase !== 'over';
  const ambient = useSettings(({ ambience }) => ambience) && phase === 'night';
  useEffect(() => (running ? services().display.keepAwake() : undefined), [running]);
  // Also on Game Over, which a wrong tap may have caused.
  useEffect(() => services().display.hideFromAppSwitcher(), []);
  useEffect(() => (ambient ? services().sound.loopAmbience() : undefined), [ambient]);
}
