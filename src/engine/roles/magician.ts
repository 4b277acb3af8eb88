import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { silences } from '../mechanisms/day';
import { checksForWolf } from '../mechanisms/inspect';
import { guards, saves } from '../mechanisms/protect';

export const magician = role(
  'magician',
  everyNight({
    say: 'magician.call',
    signs: ['magician.signs'],
    hint: 'magician.hint',
    choice: [
      { ...checksForWolf, once: 'magician.check' },
      { ...guards, once: 'magician.guard' },
      { ...saves, once: 'magician.save' },
      kills('log.magician.vanished', { once: 'magician.kill' }),
      { ...silences, once: 'magician.silence' },
    ],
  }),
);
