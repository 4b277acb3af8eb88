import { framed } from '../marks/sight';
import { everyNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

export const mysteryWolf = role(
  'mystery-wolf',
  hunts,
  everyNight({
    nights: [2, 3],
    say: 'mysteryWolf.call',
    hint: 'hint.pick',
    choice: marks(framed, 'log.framed'),
  }),
);
