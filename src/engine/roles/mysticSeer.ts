import { everyNight, role } from '../mechanisms/calls';
import { checksRole } from '../mechanisms/inspect';

export const mysticSeer = role(
  'mystic-seer',
  everyNight({
    say: 'mysticSeer.call',
    signs: ['signs.card'],
    hint: 'hint.role',
    choice: checksRole,
  }),
);
