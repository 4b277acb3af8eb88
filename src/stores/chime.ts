import { services } from '../services';
import type { SoundName } from '../services/feedback/types';
import { useSettings } from './settings';

/** Plays a sound, unless sound is switched off in Settings. */
export function chime(name: SoundName): void {
  if (useSettings.getState().sound) services().sound.play(name);
}
