import { tethered } from '../marks/links';
import { firstNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';
import { hunts } from '../mechanisms/pack';

export const petWolf = role(
  'pet-wolf',
  hunts,
  firstNight({
    say: 'petWolf.call',
    hint: 'hint.pick',
    choice: marks(tethered, 'log.petWolf.chose'),
  }),
);
