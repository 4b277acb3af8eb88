import type { Team } from '../data/types';

export const colors = {
  night: '#0a0e27',
  abyss: '#05060f',
  well: '#10163a',
  sheet: '#151c48',
  surface: '#1c2456',
  raised: '#243070',
  line: '#2d3a80',
  scrim: 'rgba(3,4,14,0.72)',
  rim: 'rgba(255,210,120,0.4)',
  rimBright: 'rgba(255,210,120,0.55)',
  secret: 'rgba(6,8,26,0.6)',
  secretLine: '#8490c4',
  text: '#ffffff',
  soft: '#d5dbf2',
  muted: '#a8b2d4',
  ink: '#1a0f00',
  cream: '#ffd278',
  orange: '#ff8c00',
  orangeWash: 'rgba(255,140,0,0.18)',
  teal: '#1abc9c',
  gold: '#f1c40f',
  // Red, purple and green are light enough to read as text on every surface.
  red: '#ff8072',
  redWash: '#4a1f3f',
  purple: '#cf9bea',
  green: '#5fd873',
} as const;

export const teamColors: Record<Team, string> = {
  village: colors.teal,
  werewolf: colors.red,
  vampire: colors.purple,
  neutral: colors.gold,
};

type Gradient = readonly [top: string, middle: string, bottom: string];

export const skies = {
  night: ['#0a0e27', '#111b47', '#1a2766'],
  dawn: ['#170d2e', '#3a1a4c', '#642a48'],
  day: ['#15132f', '#2f2540', '#563830'],
  decks: ['#0a0e27', '#191650', '#2f1c63'],
  timer: ['#0a0e27', '#0d2144', '#0f3a5a'],
  settings: ['#0a0e27', '#131a3c', '#222b55'],
} as const satisfies Record<string, Gradient>;
export type SkyName = keyof typeof skies;

export const buttonFaces = {
  primary: { stops: ['#ffbd66', '#ff8c00', '#dd7400'], ink: colors.ink, glow: 'rgba(255,140,0,0.38)' },
  quiet: { stops: ['#3a4f7c', '#1b2946', '#101828'], ink: colors.text, glow: 'rgba(0,0,0,0.3)' },
  danger: { stops: ['#e8604f', '#c53225', '#962419'], ink: colors.text, glow: 'rgba(231,76,60,0.35)' },
  done: { stops: ['#8be89b', '#3cc553', '#27ae3d'], ink: colors.ink, glow: 'rgba(39,174,61,0.35)' },
} as const satisfies Record<string, { stops: Gradient; ink: string; glow: string }>;
export type ButtonTone = keyof typeof buttonFaces;
