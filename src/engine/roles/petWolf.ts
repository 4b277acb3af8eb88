import { tethered } from '../marks/links';
import { firstNight, role, TAP_PICK } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

export const petWolf = role(
  'pet-wolf',
  hunts,
  firstNight({
    say: 'Point to your owner. If you die, so do they.',
    hint: TAP_PICK,
    choice: marks(tethered, 'chose an owner:'),
  }),
);
