import { cueOf, type Cue, type Game } from '../engine';
import { services } from '../services';
import type { SoundName } from '../services/feedback/types';
import { useSettings } from './settings';

/** Plays a sound, unless sound is switched off in Settings. */
export function chime(name: SoundName): void {
  if (useSettings.getState().sound) services().sound.play(name);
}

const SOUNDS: Record<Cue['kind'], SoundName> = { nightfall: 'howl', sunrise: 'morning', verdict: 'toll' };

let lastCueId: string | null = null;

/** Sounds each turn of the game once, and only when play moves forward to it. */
export function soundTurnOfGame(game: Game | null, before: Game | null): void {
  const cue = game && cueOf(game);
  if (!cue) return;
  const movedOn = game.setup.id === before?.setup.id && game.events.length > before.events.length;
  if (movedOn && cue.id !== lastCueId) chime(SOUNDS[cue.kind]);
  lastCueId = cue.id;
}
