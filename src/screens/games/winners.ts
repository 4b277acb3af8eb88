import type { Winner } from '../../engine/game/record';
import { colors, teamColors } from '../../theme';

export interface Emblem {
  label: string;
  icon: string;
  color: string;
}

export const WINNERS = {
  village: { name: 'team.village', icon: 'home', color: teamColors.village },
  werewolf: { name: 'team.werewolf', icon: 'paw', color: teamColors.werewolf },
  vampire: { name: 'team.vampire', icon: 'bat', color: teamColors.vampire },
  lovers: { name: 'games.winner.lovers', icon: 'heart', color: '#ff9ecb' },
  solo: { name: 'team.neutral', icon: 'star', color: teamColors.neutral },
  nobody: { name: 'games.winner.nobody', icon: 'skull', color: colors.muted },
} as const satisfies Record<Winner, unknown>;
