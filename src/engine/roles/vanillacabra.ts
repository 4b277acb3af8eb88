import { living, seatAt } from '../game/seats';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_PICKS } from '../mechanisms/calls';
import { isSpecial, wolvesLess } from '../mechanisms/cards';
import { banksWin } from '../mechanisms/win';

export const vanillacabra = role(
  'vanillacabra',
  everyNight({
    say: 'Point to those you will feed on.',
    hint: `${TAP_PICKS} Only plain Villagers and Werewolves die.`,
    choice: kills('fed on', {
      count: wolvesLess(1),
      only: ({ table }, seat) => !isSpecial(seatAt(table, seat)),
    }),
  }),
  banksWin(
    'outlived every plain card.',
    ({ table }) => living(table, (player) => !isSpecial(player)).length === 0,
  ),
);
