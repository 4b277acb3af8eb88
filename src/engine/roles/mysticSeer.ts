import { everyNight, role } from '../mechanisms/calls';
import { checksRole, ROLE_SIGNAL } from '../mechanisms/inspect';

export const mysticSeer = role(
  'mystic-seer',
  everyNight({
    say: 'Point to the player whose role you want to see.',
    hint: ROLE_SIGNAL,
    choice: checksRole,
  }),
);
