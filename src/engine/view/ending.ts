import { roleOf } from '../../data/catalog';
import { EMBLEMS } from '../../data/emblems';
import type { Team } from '../../data/types';
import type { Win } from '../game/facts';
import type { Game } from '../game/history';
import { phraseOf } from '../game/naming';
import { resultOf, titleOf, winnerOf } from '../game/narration/endings';
import { news } from '../game/narration/news';
import type { Winner } from '../game/record';
import { soloRoleOf } from '../game/winning';
import { aloud } from '../messages/message';
import type { EndingView, WinView } from './types';

export const WINNER_LOOKS: Record<Winner, { icon: string; team: Team }> = {
  village: { icon: EMBLEMS.village, team: 'village' },
  werewolf: { icon: EMBLEMS.werewolves, team: 'werewolf' },
  vampire: { icon: EMBLEMS.vampires, team: 'vampire' },
  lovers: { icon: EMBLEMS.lovers, team: 'neutral' },
  solo: { icon: EMBLEMS.solo, team: 'neutral' },
  nobody: { icon: EMBLEMS.nobody, team: 'neutral' },
};

function winView(game: Game, win: Win): WinView {
  const { winner, reason, players } = win;
  const roleId = soloRoleOf(win);
  return {
    winner,
    title: phraseOf(game, titleOf(game, [win])),
    reason: phraseOf(game, reason),
    players,
    ...WINNER_LOOKS[winner],
    ...(roleId && { icon: roleOf(game.roles, roleId).icon }),
  };
}

export function endingView(game: Game): EndingView {
  const { wins, banked } = game.state;
  const all = [...(wins ?? []), ...banked];
  const last = game.events.at(-1)?.fact;
  const reason = last?.kind === 'ended' ? last.reason : undefined;
  const results = [
    ...(reason ? [reason] : []),
    ...(wins?.length ? [] : [resultOf(game, wins)]),
    ...all.map((win) => aloud('win.proclaim', { label: titleOf(game, [win]), parts: [win.reason] })),
  ];
  return {
    winner: winnerOf(wins),
    headline: phraseOf(game, titleOf(game, wins)),
    reason: reason ? phraseOf(game, reason) : null,
    say: [...news(game), ...results].map((line) => phraseOf(game, { ...line, audience: 'aloud' })),
    wins: all.map((win) => winView(game, win)),
  };
}
