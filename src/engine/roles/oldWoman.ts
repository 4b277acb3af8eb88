import { comingDay } from '../game/time';
import { banished } from '../marks/day';
import { everyNight, role, TAP_PICK } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const oldWoman = role(
  'old-woman',
  everyNight({
    say: 'Point to the player who must leave the village tomorrow.',
    hint: TAP_PICK,
    choice: marks(banished, 'sent away', { until: comingDay }),
  }),
);
