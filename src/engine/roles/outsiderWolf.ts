import { kills } from '../mechanisms/attack';
import { everyNight, innate, role } from '../mechanisms/calls';

export const outsiderWolf = role(
  'outsider-wolf',
  innate(
    everyNight({
      say: 'outsiderWolf.call',
      hint: 'hint.pick',
      choice: kills('log.attacked', { kind: 'wolf' }),
    }),
  ),
);
