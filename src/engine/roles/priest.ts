import { shielded } from '../marks/protection';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const priest = role(
  'priest',
  everyNight({
    say: 'Will you give your blessing tonight? If so, point.',
    hint: TAP_OR_PASS,
    choice: marks(shielded, 'blessed', { once: 'blessing' }),
  }),
);
