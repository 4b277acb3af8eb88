import { seatAt } from '../game/seats';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_PICKS } from '../mechanisms/calls';
import { isSpecial, wolvesLess } from '../mechanisms/cards';
import { winsAsSoleSurvivor } from '../mechanisms/win';

export const auracabra = role(
  'auracabra',
  everyNight({
    say: 'Point to those you will feed on.',
    hint: `${TAP_PICKS} Only special roles die.`,
    choice: kills('fed on', {
      count: wolvesLess(1),
      only: ({ table }, seat) => isSpecial(seatAt(table, seat)),
    }),
  }),
  winsAsSoleSurvivor,
);
