import type { Team } from '../data/types';

export const colors = {
  night: '#0a0e27',
  abyss: '#05060f',
  well: '#10163a',
  sheet: '#151c48',
  surface: '#1c2456',
  raised: '#243070',
  line: '#2d3a80',
  /** Behind a player's initial: one color for all, since any other could be taken for a team's. */
  disc: '#39479c',
  scrim: 'rgba(3,4,14,0.72)',
  rim: 'rgba(255,210,120,0.4)',
  rimBright: 'rgba(255,210,120,0.55)',
  brass: '#b8955a',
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
  pink: '#ff9ecb',
} as const;

export const teamColors: Record<Team, string> = {
  village: colors.teal,
  werewolf: colors.red,
  vampire: colors.purple,
  neutral: colors.gold,
};

/** In the order of a bar that runs from the wolves to the village. */
export const winnerColors = {
  werewolf: teamColors.werewolf,
  vampire: teamColors.vampire,
  solo: teamColors.neutral,
  lovers: colors.pink,
  nobody: colors.muted,
  village: teamColors.village,
};

/** The colors of a card or a tile: a ground from `top` to `bottom`, and the ink of its emblem and small words. */
export interface Tint {
  top: string;
  bottom: string;
  ink: string;
}

export const tints = {
  village: { top: '#12626a', bottom: '#0f2748', ink: '#6cf0d2' },
  werewolf: { top: '#86203a', bottom: '#36102f', ink: '#ffa899' },
  vampire: { top: '#5c2d94', bottom: '#22134e', ink: '#e2bcff' },
  neutral: { top: '#755313', bottom: '#33212f', ink: '#ffdf75' },
  /** Plain Villagers, who recede, and everyone while eyes are open. */
  plain: { top: '#29357a', bottom: '#171e4e', ink: '#a9b6ee' },
  /** Shown to a player: the same light falls on their face, whatever they see. */
  secret: { top: '#1d2662', bottom: '#0c1132', ink: '#ffe0a0' },
  back: { top: '#33207a', bottom: '#170f42', ink: '#ffd88a' },
  dead: { top: '#10153a', bottom: '#090c24', ink: '#9aa3cf' },
} as const satisfies Record<Team | 'plain' | 'secret' | 'back' | 'dead', Tint>;
export type TintName = keyof typeof tints;

type Gradient = readonly [top: string, middle: string, bottom: string];

export const buttonFaces = {
  primary: { stops: ['#ffbd66', '#ff8c00', '#dd7400'], ink: colors.ink, glow: 'rgba(255,140,0,0.38)' },
  quiet: { stops: ['#3a4f7c', '#1b2946', '#101828'], ink: colors.text, glow: 'rgba(0,0,0,0.3)' },
  /** The big button, until there is something to confirm. */
  waiting: { stops: [colors.well, colors.well, colors.well], ink: colors.cream, glow: 'transparent' },
  danger: { stops: ['#e8604f', '#c53225', '#962419'], ink: colors.text, glow: 'rgba(231,76,60,0.35)' },
  done: { stops: ['#8be89b', '#3cc553', '#27ae3d'], ink: colors.ink, glow: 'rgba(39,174,61,0.35)' },
} as const satisfies Record<string, { stops: Gradient; ink: string; glow: string }>;
export type ButtonTone = keyof typeof buttonFaces;
