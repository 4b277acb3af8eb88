import { comingDay } from '../game/time';
import { bitten } from '../marks/fates';
import { everyNight, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks } from '../mechanisms/mark';
import { winsAmongLastTwo } from '../mechanisms/win';

export const nosferatu = role(
  'nosferatu',
  everyNight({
    say: 'nosferatu.call',
    signs: ['signs.more'],
    hint: 'hint.picks',
    choice: { ...marks(bitten, 'log.bit', { count: wolvesLess(1), until: comingDay }), lethal: true },
  }),
  winsAmongLastTwo,
);
