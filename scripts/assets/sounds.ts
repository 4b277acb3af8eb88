// Every sound in the app, synthesized as 16-bit mono WAV.

const RATE = 22_050;
const TURN = 2 * Math.PI;

type Wave = (seconds: number) => number;
type Note = readonly [startsAt: number, hertz: number, decay: number];

/** Struck notes, each with overtones that die away faster than it does. */
function chimes(notes: readonly Note[], overtones: readonly number[]): Wave {
  return (seconds) => {
    let sum = 0;
    for (const [startsAt, hertz, decay] of notes) {
      const age = seconds - startsAt;
      if (age < 0) continue;
      const attack = Math.min(1, age / 0.006);
      overtones.forEach((level, index) => {
        sum +=
          attack *
          level *
          Math.exp(-age * decay * (1 + index / 3)) *
          Math.sin(TURN * hertz * (index + 1) * age);
      });
    }
    return sum;
  };
}

const AMBIENCE_SECONDS = 12;

/** Wind and crickets. Every frequency fits the loop a whole number of times, so it has no seam. */
function night(): Wave {
  const scatter = (n: number): number => Math.abs(Math.sin(n * 78.233) * 24634.6345) % 1;
  const wind = Array.from({ length: 700 }, (_, index) => {
    const hertz = Math.round(140 * 30 ** scatter(index + 1) * AMBIENCE_SECONDS) / AMBIENCE_SECONDS;
    return { hertz, phase: TURN * scatter(index + 0.5), level: (140 / hertz) ** 0.45 };
  });
  const cricket = (seconds: number, hertz: number, chirps: number): number => {
    const chirp = Math.max(0, Math.sin((TURN * chirps * seconds) / AMBIENCE_SECONDS)) ** 6;
    return chirp * Math.sin(TURN * 14 * seconds) ** 2 * Math.sin(TURN * hertz * seconds);
  };
  return (seconds) => {
    const lap = (TURN * seconds) / AMBIENCE_SECONDS;
    const gust = 1 + 0.22 * Math.sin(2 * lap) + 0.12 * Math.sin(3 * lap + 1);
    const air = wind.reduce(
      (sum, { hertz, phase, level }) => sum + level * Math.sin(TURN * hertz * seconds + phase),
      0,
    );
    return gust * air + 11 * cricket(seconds, 4300, 17) + 7 * cricket(seconds, 3850, 11);
  };
}

/** From 0 to 1, with no corner at either end. */
function eased(seconds: number, from: number, to: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, (seconds - from) / (to - from))))) / 2;
}

/** A voice that slides up, holds its note with a slow waver, and sinks away. */
function howl(seconds: number): number {
  if (seconds < 0) return 0;
  const sinking = Math.max(0, seconds - 1.5);
  // The cycles so far, of a pitch that rises from 330 Hz to 560 and falls back to 400.
  const cycles =
    560 * seconds +
    55 * Math.exp(-seconds / 0.24) -
    44 * sinking ** 3 +
    0.15 * Math.sin(TURN * 4.5 * seconds) +
    0.6 * Math.sin(TURN * 1.1 * seconds);
  const open = eased(seconds, 0, 0.45) * (1 - eased(seconds, 1.6, 2.6));
  // The overtones come and go with the mouth.
  return [1, 0.45, 0.2, 0.06].reduce(
    (sum, level, index) => sum + level * open ** (1 + index) * Math.sin(TURN * cycles * (index + 1)),
    0,
  );
}

const ECHOES = [
  [0, 1],
  [0.13, 0.22],
  [0.31, 0.16],
  [0.56, 0.1],
] as const;

function acrossAValley(wave: Wave): Wave {
  return (seconds) => ECHOES.reduce((sum, [delay, level]) => sum + level * wave(seconds - delay), 0);
}

/** A cast bell's partials are no whole multiples of its note, and the minor third gives it its voice. */
const BELL = [
  [0.5, 0.3],
  [1, 0.6],
  [1.19, 0.8],
  [1.5, 0.3],
  [2, 1],
  [2.51, 0.4],
  [2.99, 0.55],
  [4.14, 0.3],
] as const;

function bells(strikes: readonly Note[]): Wave {
  return (seconds) => {
    let sum = 0;
    for (const [startsAt, hertz, decay] of strikes) {
      const age = Math.max(0, seconds - startsAt);
      for (const [ratio, level] of BELL) {
        const ringing = Math.min(1, age / 0.003) * Math.exp(-age * decay * ratio ** 0.7);
        const warble = 1 + 0.2 * Math.cos(TURN * 1.4 * ratio * age);
        sum += level * ringing * warble * Math.sin(TURN * hertz * ratio * age);
      }
    }
    return sum;
  };
}

const CHIRPS = [1.3, 1.43, 1.56, 1.95, 2.08];
const CHIRP_SECONDS = 0.08;

/** A bright peal, and then a bird. */
function morning(): Wave {
  const peal = bells([784, 659, 587, 784].map((hertz, index): Note => [index * 0.3, hertz, 2.2]));
  return (seconds) => {
    const age = seconds - (CHIRPS.findLast((at) => at <= seconds) ?? -1);
    const loudness = age < CHIRP_SECONDS ? Math.sin((Math.PI * age) / CHIRP_SECONDS) ** 2 : 0;
    return peal(seconds) + 0.7 * loudness * Math.sin(TURN * (4300 * age - 9000 * age ** 2));
  };
}

/** For a sound that is still ringing when its file ends. It has nothing above 5 kHz, so half the rate will do. */
function fadingWav(seconds: number, peak: number, wave: Wave): Buffer {
  return wav(seconds, peak, (at) => wave(at) * (1 - eased(at, seconds - 0.5, seconds)), RATE / 2);
}

function wav(seconds: number, peak: number, wave: Wave, rate = RATE): Buffer {
  const samples = Array.from({ length: Math.round(seconds * rate) }, (_, index) => wave(index / rate));
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(rate, 24);
  file.writeUInt32LE(rate * 2, 28);
  file.writeUInt16LE(2, 32); // bytes a frame
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round((sample / loudest) * peak * 32_767), 44 + index * 2),
  );
  return file;
}

const ALARM = [0, 0.6, 1.2].flatMap((at): Note[] => [
  [at, 1175, 7],
  [at + 0.16, 880, 5],
]);
const BLIP: Note[] = [
  [0, 1319, 36],
  [0.06, 1760, 30],
];
const FANFARE: Note[] = [
  [0, 392, 7],
  [0.14, 523, 7],
  [0.28, 659, 7],
  [0.42, 784, 5],
  [0.72, 659, 8],
  ...[523, 659, 784, 1047].map((hertz): Note => [0.88, hertz, 3]),
];

export function synthesizeSounds(): Record<string, Buffer> {
  return {
    'alarm.wav': wav(2.5, 0.95, chimes(ALARM, [1, 0.5, 0.25])),
    'blip.wav': wav(0.25, 0.6, chimes(BLIP, [1, 0.15])),
    'silence.wav': wav(0.25, 0, chimes(BLIP, [1])),
    'fanfare.wav': wav(2.8, 0.85, chimes(FANFARE, [1, 0.6, 0.4, 0.2, 0.1])),
    'ambience.wav': wav(AMBIENCE_SECONDS, 0.6, night()),
    'howl.wav': fadingWav(3.2, 0.6, acrossAValley(howl)),
    'morning.wav': fadingWav(2.8, 0.8, morning()),
    // A phone's speaker gives little below 400 Hz, so the bell is no deeper than this.
    'toll.wav': fadingWav(3, 0.85, bells([[0, 330, 0.8]])),
  };
}
