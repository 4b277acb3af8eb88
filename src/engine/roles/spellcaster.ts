import { everyNight, role, TAP_PICK } from '../mechanisms/calls';
import { silences } from '../mechanisms/day';
import { nobodyTwice } from '../mechanisms/memory';

export const spellcaster = role(
  'spellcaster',
  everyNight({
    say: 'Point to the player who will lose their voice tomorrow.',
    hint: `${TAP_PICK} Nobody twice in a game.`,
    choice: nobodyTwice(silences),
  }),
);
