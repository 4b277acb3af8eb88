import { everyNight, role } from '../mechanisms/calls';
import { wolfDied } from '../mechanisms/cards';
import { checksRole, ROLE_SIGNAL } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';

export const oracleWolf = role(
  'oracle-wolf',
  hunts,
  everyNight({
    say: 'If a wolf has just died, point to the player whose role you want to see.',
    hint: ROLE_SIGNAL,
    idle: (turn) => (wolfDied(turn, 2) ? null : 'No wolf has just died.'),
    choice: checksRole,
  }),
);
