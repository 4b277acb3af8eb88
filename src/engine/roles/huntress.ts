import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';

export const huntress = role(
  'huntress',
  everyNight({
    say: 'Will you take your one shot tonight? If so, point.',
    hint: TAP_OR_PASS,
    choice: kills('shot', { once: 'shot' }),
  }),
);
