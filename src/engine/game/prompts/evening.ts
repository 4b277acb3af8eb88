import { aloud, publicly } from '../../messages/message';
import type { GameContext } from '../context';
import { marksOf, pendingRoleNotice } from '../marking';
import { roleNotice } from '../narration/conversions';
import { news, privateNotes } from '../narration/news';
import { isAlive, playerOf } from '../players';
import { castHas } from '../publicKnowledge';
import { identityOf } from '../state';
import { openingPrompt } from './opening';
import { tableStep, wasAnswered, type Prompt } from './prompt';
import { handsUpPrompt } from './rollCall';

function nightfall(game: GameContext): Prompt {
  const changed = marksOf(game, pendingRoleNotice).filter(({ bearer }) => isAlive(game, bearer));
  const isFirst = game.state.round === 1;
  const mayChange = (): boolean => castHas(game, (role) => role.mechanisms.includes('convert'));
  return {
    step: tableStep('nightfall'),
    script: () => ({
      title: publicly('nightfall.title'),
      icon: 'weather-night',
      say: [
        ...news(game),
        aloud('nightfall.closeEyes'),
        ...(isFirst ? [aloud('nightfall.first')] : []),
        ...(mayChange() ? [aloud('nightfall.taps')] : []),
      ],
      notes: [...privateNotes(game), ...changed.map((mark) => roleNotice(game, mark))],
      ...(!isFirst && mayChange() && { cover: publicly('nightfall.cover') }),
      passLabel: publicly('button.next'),
    }),
    carriesNews: true,
    offers: [],
    open() {
      for (const { bearer } of changed) {
        const signal = { kind: 'youAre', identity: identityOf(playerOf(game, bearer)) } as const;
        game.record({ kind: 'told', player: bearer, roleId: null, signal, misleading: false });
      }
    },
  };
}

/** What comes before a night's first call. */
export function eveningPrompt(game: GameContext): Prompt | null {
  return wasAnswered(game, 'nightfall') ? handsUpPrompt(game) : (openingPrompt(game) ?? nightfall(game));
}
