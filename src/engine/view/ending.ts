import { roleOf } from '../../data/catalog';
import { EMBLEMS } from '../../data/emblems';
import type { Team } from '../../data/types';
import type { Win } from '../game/facts';
import type { Game } from '../game/history';
import { phraseOf } from '../game/naming';
import { resultOf, titleOf, winnerOf } from '../game/narration/endings';
import { news } from '../game/narration/news';
import { inStory } from '../game/narration/story';
import { tellerFor } from '../game/narration/teller';
import type { Winner } from '../game/record';
import { ASKED_ALOUD } from '../game/time';
import { soloRoleOf } from '../game/winning';
import { aloud, type Message } from '../messages/message';
import type { Phrase } from '../messages/phrase';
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

function isTableAsleep({ events }: Game): boolean {
  const steps = events.flatMap(({ fact }) => (fact.kind === 'answered' ? fact.step : []));
  const last = steps.findLast(
    ({ kind, name }) => kind === 'nightfall' || kind === 'dawn' || name === ASKED_ALOUD,
  );
  return last?.kind === 'nightfall';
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
  const winner = winnerOf(wins);
  const lastNews = [...(isTableAsleep(game) ? [aloud('everyone.openEyes')] : []), ...news(game)];
  const flourish = winner ? [tellerFor(game.setup.seed)(`end.${winner}`)] : [];
  const readOut = (line: Message): Phrase => phraseOf(game, { ...line, audience: 'aloud' });
  return {
    winner,
    headline: phraseOf(game, titleOf(game, wins)),
    reason: reason ? phraseOf(game, reason) : null,
    say: [...lastNews, ...results].map(readOut),
    story: [...inStory(game, game.events, lastNews), ...flourish, ...results].map(readOut),
    wins: all.map((win) => winView(game, win)),
  };
}
