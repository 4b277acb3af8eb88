import { firstNight, innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { shows } from '../mechanisms/learn';

export const minion = role(
  'minion',
  firstNight({
    say: 'minion.call',
    hint: 'minion.hint',
    show: shows('wolves', ({ wolf }) => wolf),
  }),
  innate(reminds('hunt', 'minion.reminder', ({ game }) => game.state.round === 1)),
);
