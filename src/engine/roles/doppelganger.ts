import { chosen } from '../marks/links';
import { firstNight, role } from '../mechanisms/calls';
import { inheritsFromChosen } from '../mechanisms/convert';
import { marks } from '../mechanisms/mark';

export const doppelganger = role(
  'doppelganger',
  firstNight({
    say: 'doppelganger.call',
    hint: 'hint.pick',
    choice: marks(chosen, 'log.chose'),
  }),
  inheritsFromChosen(),
);
