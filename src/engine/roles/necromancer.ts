import { now } from '../game/time';
import { bound } from '../marks/links';
import { everyNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const necromancer = role(
  'necromancer',
  everyNight({
    say: 'Point to two players who share one fate tonight.',
    hint: 'Tap both.',
    choice: marks(bound, 'bound', { count: () => 2, exact: true, self: true, until: now }),
  }),
);
