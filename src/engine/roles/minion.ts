import { firstNight, innate, role } from '../mechanisms/calls';
import { isPackWolf } from '../mechanisms/cards';
import { reminds } from '../mechanisms/day';
import { shows } from '../mechanisms/learn';

export const minion = role(
  'minion',
  firstNight({
    say: 'minion.call',
    hint: 'minion.hint',
    show: shows('wolves', isPackWolf),
  }),
  innate(reminds('hunt', 'minion.reminder', ({ game }) => game.state.round === 1)),
);
