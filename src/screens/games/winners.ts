import type { Winner } from '../../engine/game/record';
import { WINNER_LOOKS } from '../../engine/view/ending';
import { colors, teamColors } from '../../theme';

export interface Emblem {
  label: string;
  icon: string;
  color: string;
}

export const WINNERS = {
  village: { name: 'team.village', icon: WINNER_LOOKS.village.icon, color: teamColors.village },
  werewolf: { name: 'team.werewolf', icon: WINNER_LOOKS.werewolf.icon, color: teamColors.werewolf },
  vampire: { name: 'team.vampire', icon: WINNER_LOOKS.vampire.icon, color: teamColors.vampire },
  lovers: { name: 'games.winner.lovers', icon: WINNER_LOOKS.lovers.icon, color: '#ff9ecb' },
  solo: { name: 'team.neutral', icon: WINNER_LOOKS.solo.icon, color: teamColors.neutral },
  nobody: { name: 'games.winner.nobody', icon: WINNER_LOOKS.nobody.icon, color: colors.muted },
} as const satisfies Record<Winner, unknown>;
