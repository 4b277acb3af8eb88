import { shielded } from '../marks/protection';
import { everyNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const priest = role(
  'priest',
  everyNight({
    say: 'priest.call',
    signs: ['signs.once'],
    hint: 'hint.pickOrPass',
    choice: marks(shielded, 'log.priest.blessed', { once: 'priest.blessing' }),
  }),
);
