import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';

export const outsiderWolf = role(
  'outsider-wolf',
  everyNight({
    say: 'outsiderWolf.call',
    hint: 'hint.pick',
    choice: kills('log.attacked', { kind: 'wolf' }),
  }),
);
