import { framed } from '../marks/sight';
import { firstNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

export const mamaWolf = role(
  'mama-wolf',
  hunts,
  firstNight({
    say: 'mamaWolf.call',
    hint: 'hint.pick',
    choice: marks(framed, 'log.framed'),
  }),
);
