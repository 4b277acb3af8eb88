import { TEAM_NAMES } from '../../data/catalog';
import type { Winner } from '../../engine/game/record';
import { colors, teamColors } from '../../theme';

export interface Emblem {
  label: string;
  icon: string;
  color: string;
}

export const WINNERS: Record<Winner, Emblem> = {
  village: { label: TEAM_NAMES.village, icon: 'home', color: teamColors.village },
  werewolf: { label: TEAM_NAMES.werewolf, icon: 'paw', color: teamColors.werewolf },
  vampire: { label: TEAM_NAMES.vampire, icon: 'bat', color: teamColors.vampire },
  lovers: { label: 'Lovers', icon: 'heart', color: '#ff9ecb' },
  solo: { label: TEAM_NAMES.neutral, icon: 'star', color: teamColors.neutral },
  nobody: { label: 'Nobody', icon: 'skull', color: colors.muted },
};
