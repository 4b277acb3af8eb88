import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import alarm from '../../assets/sounds/alarm.wav';
import ambience from '../../assets/sounds/ambience.wav';
import blip from '../../assets/sounds/blip.wav';
import fanfare from '../../assets/sounds/fanfare.wav';
import howl from '../../assets/sounds/howl.wav';
import morning from '../../assets/sounds/morning.wav';
import toll from '../../assets/sounds/toll.wav';
import { inTurn } from './attempt';
import type { Sound } from './types';

const FILES = { alarm, ambience, blip, fanfare, howl, morning, toll };
type Name = keyof typeof FILES;

export function createSound(): Sound {
  const players: Partial<Record<Name, AudioPlayer>> = {};
  const next = inTurn();

  // The app has its own sound switch, so an alarm rings through the phone's, and over the host's music.
  next(() => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }));

  async function playFromStart(name: Name): Promise<void> {
    await players[name]?.seekTo(0);
    const player = (players[name] ??= createAudioPlayer(FILES[name]));
    player.loop = name === 'ambience';
    player.muted = false;
    player.play();
  }

  /** In a browser, pausing a sound that is still loading throws where nothing can catch it. */
  async function runOutInSilence(player: AudioPlayer | undefined): Promise<void> {
    if (!player) return;
    player.muted = true;
    player.loop = false;
  }

  return {
    play: (name) => next(() => playFromStart(name)),
    loopAmbience() {
      next(() => playFromStart('ambience'));
      return () => next(() => runOutInSilence(players.ambience));
    },
  };
}
