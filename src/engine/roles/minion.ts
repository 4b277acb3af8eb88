import { firstNight, innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { shows } from '../mechanisms/learn';

export const minion = role(
  'minion',
  firstNight({
    say: 'I will point to the wolves you serve.',
    hint: 'Point to each in turn.',
    show: shows('The wolves', ({ wolf }) => wolf),
  }),
  innate(
    reminds('hunt', 'serves the pack. Point them out to the wolves.', ({ table }) => table.state.round === 1),
  ),
);
