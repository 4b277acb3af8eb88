import { WEREWOLF_ID } from '../../data/catalog';
import { firstNight, innate, role } from '../mechanisms/calls';
import { isPackWolf } from '../mechanisms/cards';
import { reminds } from '../mechanisms/day';
import { shows } from '../mechanisms/learn';

export const minion = role(
  'minion',
  firstNight({
    say: 'minion.call',
    signs: ['signs.nobody'],
    hint: 'minion.hint',
    show: shows('wolves', isPackWolf),
  }),
  innate({ teaches: { roleId: WEREWOLF_ID, sign: 'minion.signs', onMeeting: true } }),
  innate(reminds('hunt', 'minion.reminder', ({ game }) => game.state.round === 1)),
);
