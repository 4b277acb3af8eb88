import { bearers } from '../game/marking';
import { isAlive } from '../game/players';
import { hated } from '../marks/claims';
import { firstNight, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks } from '../mechanisms/mark';
import { banksWin } from '../mechanisms/win';

export const hoodlum = role(
  'hoodlum',
  firstNight({
    say: 'hoodlum.call',
    signs: ['signs.more'],
    hint: 'hoodlum.hint',
    choice: marks(hated, 'log.marked', { count: wolvesLess(0), exact: true }),
  }),
  banksWin('log.hoodlum.won', ({ game }) => {
    const rivals = bearers(game, hated);
    return rivals.length > 0 && !rivals.some((player) => isAlive(game, player));
  }),
);
