import { everyNight, role, TAP_PICK } from '../mechanisms/calls';
import { notTwiceRunning } from '../mechanisms/memory';
import { guards } from '../mechanisms/protect';

export const bodyguard = role('bodyguard', {
  ...everyNight({
    say: 'Point to the player you will guard tonight.',
    hint: `${TAP_PICK} Nobody two nights running.`,
    choice: notTwiceRunning(guards),
  }),
  houseRule: 'guardSelf',
});
