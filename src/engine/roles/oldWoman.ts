import { comingDay } from '../game/time';
import { banished } from '../marks/day';
import { everyNight, role } from '../mechanisms/calls';
import { marks } from '../mechanisms/mark';

export const oldWoman = role(
  'old-woman',
  everyNight({
    say: 'oldWoman.call',
    hint: 'hint.pick',
    choice: marks(banished, 'log.oldWoman.sentAway', { until: comingDay }),
  }),
);
