import { WINNER_LOOKS, type Winner } from '../../engine';
import { winnerColors } from '../../theme';

export interface Emblem {
  label: string;
  icon: string;
  color: string;
}

function lookOf(winner: Winner): Omit<Emblem, 'label'> {
  return { icon: WINNER_LOOKS[winner].icon, color: winnerColors[winner] };
}

export const WINNERS = {
  village: { name: 'team.village', ...lookOf('village') },
  werewolf: { name: 'team.werewolf', ...lookOf('werewolf') },
  vampire: { name: 'team.vampire', ...lookOf('vampire') },
  lovers: { name: 'games.winner.lovers', ...lookOf('lovers') },
  solo: { name: 'team.neutral', ...lookOf('solo') },
  nobody: { name: 'games.winner.nobody', ...lookOf('nobody') },
} as const satisfies Record<Winner, unknown>;
