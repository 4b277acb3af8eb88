import { everyNight, role } from '../mechanisms/calls';
import { swaysVote } from '../mechanisms/day';

export const mummer = role(
  'mummer',
  everyNight({
    say: 'mummer.call',
    hint: 'hint.sway',
    choice: swaysVote,
  }),
);
