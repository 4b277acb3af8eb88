import { comingDay } from '../game/time';
import { bitten } from '../marks/fates';
import { everyNight, role, TAP_PICKS } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks } from '../mechanisms/mark';
import { winsAsSoleSurvivor } from '../mechanisms/win';

export const nosferatu = role(
  'nosferatu',
  everyNight({
    say: 'Point to those you will bite.',
    hint: TAP_PICKS,
    choice: { ...marks(bitten, 'bit', { count: wolvesLess(1), until: comingDay }), lethal: true },
  }),
  winsAsSoleSurvivor,
);
