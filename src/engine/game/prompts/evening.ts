import { roleOf } from '../../../data/catalog';
import { marksOf, untold } from '../marking';
import { who } from '../phrases';
import type { Table } from '../powers';
import { isAlive } from '../seats';
import { openingPrompt } from './opening';
import type { Prompt } from './prompt';
import { rollCallPrompt } from './rollCall';

function nightfall(table: Table): Prompt {
  const { state, roles } = table;
  const mayChange =
    state.round > 1 && state.cast.some((id) => roleOf(roles, id).mechanisms.includes('convert'));
  const whispers = marksOf(table, untold)
    .filter((mark) => isAlive(table, mark.seat))
    .map(({ seat, value, roleId }) => ({
      text: `Tap ${who(seat)} and show that they are now ${String(value)}.`,
      roleId,
    }));
  return {
    kind: 'nightfall',
    steps: ['nightfall'],
    title: 'Nightfall',
    icon: 'weather-night',
    say: [
      ...state.news,
      'Night falls. Everyone, close your eyes.',
      ...(mayChange ? ['If I tap your shoulder, look at me for a moment.'] : []),
    ],
    notes: [...state.asides, ...whispers],
    carriesNews: true,
    offers: [],
    passLabel: 'Next',
  };
}

/** What comes before a night's first call. */
export function eveningPrompt(table: Table): Prompt | null {
  return (
    openingPrompt(table) ??
    (table.state.steps.includes('nightfall') ? rollCallPrompt(table) : nightfall(table))
  );
}
