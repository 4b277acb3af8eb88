import { livingWolves } from '../game/seats';
import { role } from '../mechanisms/calls';
import { diesOnSchedule } from '../mechanisms/death';

export const oldMan = role(
  'old-man',
  diesOnSchedule(
    'nightEnd',
    'reached the end of his days.',
    ({ table }) => table.state.round > livingWolves(table).length,
  ),
);
