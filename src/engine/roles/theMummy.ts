import { everyNight, role } from '../mechanisms/calls';
import { SWAY_HINT, swaysVote } from '../mechanisms/day';
import { nobodyTwice } from '../mechanisms/memory';

export const theMummy = role(
  'the-mummy',
  everyNight({
    say: 'Point to the player who will vote as you do tomorrow.',
    hint: SWAY_HINT,
    choice: nobodyTwice(swaysVote),
  }),
);
