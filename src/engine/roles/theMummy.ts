import { everyNight, role } from '../mechanisms/calls';
import { swaysVote } from '../mechanisms/day';
import { nobodyTwice } from '../mechanisms/memory';

export const theMummy = role(
  'the-mummy',
  everyNight({
    say: 'theMummy.call',
    signs: ['signs.nobodyTwice'],
    hint: 'hint.sway',
    choice: nobodyTwice(swaysVote),
  }),
);
