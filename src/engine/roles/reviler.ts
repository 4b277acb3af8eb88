import { seatAt } from '../game/seats';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';
import { isVillageSpecial } from '../mechanisms/cards';

export const reviler = role(
  'reviler',
  everyNight({
    say: 'Will you stake your life on a special villager tonight? If so, point.',
    hint: TAP_OR_PASS,
    choice: kills('struck down', {
      only: ({ table }, seat) => isVillageSpecial(seatAt(table, seat)),
      backfires: true,
    }),
  }),
);
