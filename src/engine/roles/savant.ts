import { who } from '../game/phrases';
import { seatAt } from '../game/seats';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';
import { isVillager, wolvesDealt, wolvesLess } from '../mechanisms/cards';
import { seesEveryRole } from '../mechanisms/learn';
import { winsAmongLastThree, winsBySurviving } from '../mechanisms/win';

export const savant = role(
  'savant',
  seesEveryRole,
  everyNight({
    say: 'You may point to plain Villagers to be rid of.',
    hint: TAP_OR_PASS,
    idle: (turn) =>
      wolvesDealt(turn) > 2 ? null : 'The Savant kills only when three wolves or more were dealt.',
    choice: kills('did away with', {
      count: wolvesLess(2),
      bar: ({ table }, seat) =>
        isVillager(seatAt(table, seat)) ? null : `${who(seat)} is not a plain Villager.`,
    }),
  }),
  winsAmongLastThree,
  winsBySurviving,
);
