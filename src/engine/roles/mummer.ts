import { everyNight, role } from '../mechanisms/calls';
import { SWAY_HINT, swaysVote } from '../mechanisms/day';

export const mummer = role(
  'mummer',
  everyNight({
    say: 'Point to the player who must copy your votes tomorrow.',
    hint: SWAY_HINT,
    choice: swaysVote,
  }),
);
