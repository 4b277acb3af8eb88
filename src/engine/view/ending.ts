import { roleOf } from '../../data/catalog';
import type { Team } from '../../data/types';
import type { Win, Winner } from '../game/facts';
import type { Game } from '../game/history';
import { withNames } from '../game/phrases';
import type { GameState } from '../game/state';
import { headlineOf } from '../game/winning';
import type { EndingView, WinView } from './types';

const EMBLEMS: Record<Winner, { icon: string; team: Team }> = {
  village: { icon: 'home-group', team: 'village' },
  werewolf: { icon: 'paw', team: 'werewolf' },
  vampire: { icon: 'bat', team: 'vampire' },
  lovers: { icon: 'heart-multiple', team: 'neutral' },
  solo: { icon: 'trophy', team: 'neutral' },
  nobody: { icon: 'grave-stone', team: 'neutral' },
};

export function winnerOf({ wins }: GameState): Winner | null {
  return wins && (wins[0]?.winner ?? 'nobody');
}

function winView({ state, roles }: Game, { winner, roleId, title, reason, seats }: Win): WinView {
  const own = winner === 'solo' && roleId ? { icon: roleOf(roles, roleId).icon } : null;
  return { title, reason: withNames(state, reason), seats, ...EMBLEMS[winner], ...own };
}

export function endingView(game: Game): EndingView {
  const { state } = game;
  const headline = headlineOf(state.wins);
  const wins = [...(state.wins ?? []), ...state.banked].map((win) => winView(game, win));
  return {
    winner: winnerOf(state),
    headline,
    say: [
      ...state.news.map((line) => withNames(state, line)),
      ...(state.wins?.length ? [] : [`${headline}.`]),
      ...wins.map(({ title, reason }) => `${title}! ${reason}`),
    ],
    wins,
  };
}
