import { firstNight, innate, role } from '../mechanisms/calls';
import { isPackWolf } from '../mechanisms/cards';
import { reminds } from '../mechanisms/day';
import { shows } from '../mechanisms/learn';
import { teachesPack } from '../mechanisms/pack';

export const minion = role(
  'minion',
  firstNight({
    say: 'minion.call',
    signs: ['signs.nobody'],
    hint: 'minion.hint',
    show: shows('wolves', isPackWolf),
  }),
  teachesPack('minion.signs'),
  innate(reminds('hunt', 'minion.reminder', ({ game }) => game.state.round === 1)),
);
