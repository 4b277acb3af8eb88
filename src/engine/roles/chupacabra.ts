import { livingWolves, seatAt } from '../game/seats';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_PICK } from '../mechanisms/calls';
import { winsAsSoleSurvivor } from '../mechanisms/win';

export const chupacabra = role(
  'chupacabra',
  everyNight({
    say: 'Point to your prey.',
    hint: `${TAP_PICK} While a wolf lives, only a wolf dies.`,
    choice: kills('fed on', {
      only: ({ table }, seat) => seatAt(table, seat).wolf || livingWolves(table).length === 0,
    }),
  }),
  winsAsSoleSurvivor,
);
