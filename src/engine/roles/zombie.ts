import { mindless } from '../marks/day';
import { everyNight, role, TAP_PICK } from '../mechanisms/calls';
import { marks, notYet } from '../mechanisms/mark';
import { winsByClaimingAll } from '../mechanisms/win';

export const zombie = role(
  'zombie',
  everyNight({
    say: 'Point to the player whose brain you will eat.',
    hint: TAP_PICK,
    choice: marks(mindless, 'ate the brain of', { bar: notYet(mindless) }),
  }),
  winsByClaimingAll(mindless, 'has eaten every brain in the village.'),
);
