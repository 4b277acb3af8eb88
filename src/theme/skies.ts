import { colors } from './colors';

export interface SkyLook {
  /** Behind the header. */
  zenith: string;
  /** Lower down. */
  air: string;
  /** The farthest peaks; nearer land goes from this to `ground`. */
  haze: string;
  ground: string;
  windows: string;
  /** The light along the horizon. A sky without it is quiet enough for words to cross its skyline. */
  glow?: string;
  /** The sun or the moon, from top to bottom. */
  orb?: readonly [string, string];
  /** The sun is up, and the stars are gone. */
  sunny?: boolean;
  /** How far down the screen the village stands, from 0 to 1. Null leaves it to the screen to place a `Skyline`. */
  horizon: number | null;
}

const LAMPS = '#ffc860';
const behindLists = { zenith: colors.night, ground: '#090c24', windows: '#5b3c1c', horizon: 0.92 } as const;
const behindTable = { horizon: 0.72 } as const;
const backdrop = { windows: LAMPS, horizon: null } as const;

const SKIES = {
  // The tabs
  decks: { ...behindLists, air: '#35206e', haze: '#281a5c' },
  games: { ...behindLists, air: '#1f2f78', haze: '#182463' },
  timer: { ...behindLists, air: '#114264', haze: '#0e3253' },
  settings: { ...behindLists, air: '#283362', haze: '#1e2750' },

  // The phases
  night: {
    ...behindTable,
    zenith: '#070a20',
    air: '#141f5a',
    glow: '#2c43a0',
    haze: '#1c2a72',
    ground: '#080b24',
    windows: LAMPS,
  },
  dawn: {
    ...behindTable,
    zenith: '#231552',
    air: '#93386c',
    glow: '#ffa05c',
    haze: '#a8486c',
    ground: '#1f1038',
    windows: LAMPS,
    orb: ['#fff3c4', '#ffc25c'],
    sunny: true,
  },
  day: {
    ...behindTable,
    zenith: '#0f4382',
    air: '#2a78c4',
    glow: '#bfe6f5',
    haze: '#74a9d6',
    ground: '#14305c',
    windows: '#14305c',
    orb: ['#fffbe0', '#ffdb66'],
    sunny: true,
  },

  // The first screen
  dusk: {
    ...backdrop,
    zenith: colors.night,
    air: '#2f1a6e',
    glow: '#c4508a',
    haze: '#5c2a82',
    ground: '#0b0a26',
  },

  // The winners
  village: {
    ...backdrop,
    zenith: '#07283f',
    air: '#0b4a55',
    glow: '#ffd98a',
    haze: '#3f9088',
    ground: '#071c2e',
    orb: ['#fffbe0', '#ffd060'],
    sunny: true,
  },
  werewolf: {
    ...backdrop,
    zenith: '#190719',
    air: '#5c122e',
    glow: '#e8503f',
    haze: '#82203a',
    ground: '#130619',
    windows: '#ff8a5c',
    orb: ['#ffd0b8', '#ee4f45'],
  },
  vampire: {
    ...backdrop,
    zenith: '#0e0724',
    air: '#3b1670',
    glow: '#a45ce8',
    haze: '#54268f',
    ground: '#0c0620',
    windows: '#ff7a94',
    orb: ['#f8ecff', '#bf8cf2'],
  },
  lovers: {
    ...backdrop,
    zenith: '#220b33',
    air: '#6b1c58',
    glow: '#ff8fae',
    haze: '#9c3872',
    ground: '#1a0926',
    orb: ['#fff0f2', '#ff9ec0'],
  },
  solo: {
    ...backdrop,
    zenith: '#140f24',
    air: '#4a301e',
    glow: '#e8a030',
    haze: '#7a4f26',
    ground: '#120c1c',
    orb: ['#fff6cc', '#f5b82e'],
  },
  nobody: {
    ...backdrop,
    zenith: '#0b0e1a',
    air: '#262d42',
    glow: '#6f7a96',
    haze: '#3d465f',
    ground: '#090b16',
    windows: '#090b16',
    orb: ['#e4e8f2', '#8f99b5'],
  },
} as const satisfies Record<string, SkyLook>;

export type SkyName = keyof typeof SKIES;
export const skies: Record<SkyName, SkyLook> = SKIES;

/** For a sky with no orb of its own. */
export const MOONLIGHT = ['#fff8dc', '#ffcf7a'] as const;

/** The color that lies `share` of the way from one #rrggbb to another. */
export function blend(from: string, to: string, share: number): string {
  const level = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const levels = [1, 3, 5].map((at) => Math.round(level(from, at) * (1 - share) + level(to, at) * share));
  return `#${levels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}
