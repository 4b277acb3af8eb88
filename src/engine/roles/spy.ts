import { checked } from '../marks/sight';
import { everyNight, role } from '../mechanisms/calls';
import { pointOut } from '../mechanisms/learn';
import { bearers } from '../mechanisms/mark';

export const spy = role(
  'spy',
  everyNight({
    say: 'I will point to the player the Seer checked tonight, if any.',
    hint: 'Give away neither the answer nor the Seer.',
    show: (turn) => pointOut(turn, bearers(turn.table, checked), 'The Seer checked'),
  }),
);
