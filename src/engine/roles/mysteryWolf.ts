import { framed } from '../marks/sight';
import { everyNight, role, TAP_PICK } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

export const mysteryWolf = role(
  'mystery-wolf',
  hunts,
  everyNight({
    nights: [2, 3],
    say: 'Point to a player the Seer will mistake for a wolf.',
    hint: TAP_PICK,
    choice: marks(framed, 'framed'),
  }),
);
