import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';

export const mortician = role(
  'mortician',
  everyNight({
    say: 'Will you bury someone tonight? If so, point.',
    hint: TAP_OR_PASS,
    idle: (turn) =>
      turn.table.state.seats.some(
        ({ wolf, death }) => wolf && death?.by === turn.self && death.roleId === turn.role.id,
      )
        ? 'They have buried a wolf, so their work is done.'
        : null,
    choice: kills('buried'),
  }),
);
