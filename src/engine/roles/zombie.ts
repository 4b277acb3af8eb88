import { mindless } from '../marks/day';
import { everyNight, role } from '../mechanisms/calls';
import { marks, notYet } from '../mechanisms/mark';
import { winsByClaimingAll } from '../mechanisms/win';

export const zombie = role(
  'zombie',
  everyNight({
    say: 'zombie.call',
    signs: ['signs.nobodyTwice'],
    hint: 'hint.pick',
    choice: marks(mindless, 'log.zombie.ate', { bar: notYet(mindless) }),
  }),
  winsByClaimingAll(mindless, 'log.zombie.won'),
);
