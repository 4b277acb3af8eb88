import { dayTick } from '../game/time';
import { tethered } from '../marks/links';
import { firstNight, role, TAP_PICK } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks } from '../mechanisms/mark';

export const virginiaWoolf = role(
  'virginia-woolf',
  firstNight({
    say: 'Point to the player who should fear your death.',
    hint: TAP_PICK,
    choice: marks(tethered, 'frightened', { until: (_, turn) => dayTick(wolvesLess(0)(turn)) }),
  }),
);
