import { ownSeat } from '../game/seats';
import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { diesOnSchedule } from '../mechanisms/death';

export const ghost = role(
  'ghost',
  diesOnSchedule('nightEnd', 'was never long for this world.', ({ table }) => table.state.round === 1),
  innate(
    deadOrAlive(
      reminds(
        'day',
        'may give the table one letter today: no names or initials.',
        (turn) => ownSeat(turn).life === 'dead',
      ),
    ),
  ),
);
