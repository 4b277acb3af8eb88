import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';

export const huntress = role(
  'huntress',
  everyNight({
    say: 'huntress.call',
    signs: ['signs.once'],
    hint: 'hint.pickOrPass',
    choice: kills('log.shot', { once: 'huntress.shot' }),
  }),
);
