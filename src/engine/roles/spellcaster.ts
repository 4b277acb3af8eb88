import { everyNight, role } from '../mechanisms/calls';
import { silences } from '../mechanisms/day';
import { nobodyTwice } from '../mechanisms/memory';

export const spellcaster = role(
  'spellcaster',
  everyNight({
    say: 'spellcaster.call',
    signs: ['signs.nobodyTwice'],
    hint: 'spellcaster.hint',
    choice: nobodyTwice(silences),
  }),
);
