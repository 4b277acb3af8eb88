import { ownSeat } from '../game/seats';
import { dayTick } from '../game/time';
import { deadOrAlive, role } from '../mechanisms/calls';
import { wolvesDealt } from '../mechanisms/cards';
import { banksWin } from '../mechanisms/win';

export const masterTanner = role(
  'master-tanner',
  deadOrAlive(
    banksWin('lasted long enough, and then died.', (turn) => {
      const { life, death } = ownSeat(turn);
      return life === 'dead' && death !== null && death.tick > dayTick(wolvesDealt(turn) + 1);
    }),
  ),
);
