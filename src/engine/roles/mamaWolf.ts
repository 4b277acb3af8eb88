import { framed } from '../marks/sight';
import { firstNight, role, TAP_PICK } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

export const mamaWolf = role(
  'mama-wolf',
  hunts,
  firstNight({
    say: 'Point to the player the Seer will mistake for a wolf.',
    hint: TAP_PICK,
    choice: marks(framed, 'framed'),
  }),
);
