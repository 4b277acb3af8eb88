import { companion } from '../marks/links';
import { firstNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

export const direWolf = role(
  'dire-wolf',
  hunts,
  firstNight({
    say: 'direWolf.call',
    hint: 'hint.pick',
    choice: marks(companion, 'log.direWolf.chose'),
  }),
);
