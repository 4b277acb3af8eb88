import { companion } from '../marks/links';
import { firstNight, role, TAP_PICK } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

export const direWolf = role(
  'dire-wolf',
  hunts,
  firstNight({
    say: 'Point to your companion. If they die, so do you.',
    hint: TAP_PICK,
    choice: marks(companion, 'chose a companion:'),
  }),
);
