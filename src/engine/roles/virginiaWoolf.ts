import { dayTick } from '../game/time';
import { tethered } from '../marks/links';
import { firstNight, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks } from '../mechanisms/mark';

export const virginiaWoolf = role(
  'virginia-woolf',
  firstNight({
    say: 'virginiaWoolf.call',
    hint: 'hint.pick',
    choice: marks(tethered, 'log.virginiaWoolf.frightened', {
      until: (_, actor) => dayTick(wolvesLess(0)(actor)),
    }),
  }),
);
