import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_PICK } from '../mechanisms/calls';

export const outsiderWolf = role(
  'outsider-wolf',
  everyNight({
    say: 'Point to a victim of your own.',
    hint: TAP_PICK,
    choice: kills('attacked', { kind: 'wolf' }),
  }),
);
