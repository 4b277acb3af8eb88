import { everyNight, role } from '../mechanisms/calls';
import { notTwiceRunning } from '../mechanisms/memory';
import { guards } from '../mechanisms/protect';

export const bodyguard = role('bodyguard', {
  ...everyNight({
    say: 'bodyguard.call',
    signs: ['signs.notTwiceRunning'],
    hint: 'bodyguard.hint',
    choice: notTwiceRunning(guards),
  }),
  houseRule: 'guardSelf',
});
