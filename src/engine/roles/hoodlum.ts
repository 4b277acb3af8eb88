import { isAlive } from '../game/seats';
import { hated } from '../marks/claims';
import { firstNight, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { bearers, marks } from '../mechanisms/mark';
import { banksWin } from '../mechanisms/win';

export const hoodlum = role(
  'hoodlum',
  firstNight({
    say: 'Point to those you mean to outlive.',
    hint: 'They mark one player for each wolf: hold up that many fingers. Tap each.',
    choice: marks(hated, 'marked', { count: wolvesLess(0), exact: true }),
  }),
  banksWin('outlived every mark.', ({ table }) => {
    const rivals = bearers(table, hated);
    return rivals.length > 0 && !rivals.some((seat) => isAlive(table, seat));
  }),
);
