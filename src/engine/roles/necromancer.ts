import { now } from '../game/time';
import { bound } from '../marks/links';
import { everyNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const necromancer = role(
  'necromancer',
  everyNight({
    say: 'necromancer.call',
    hint: 'necromancer.hint',
    choice: marks(bound, 'log.necromancer.bound', { count: () => 2, exact: true, self: true, until: now }),
  }),
);
