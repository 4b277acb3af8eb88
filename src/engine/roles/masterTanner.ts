import { holderOf } from '../game/players';
import { dayTick } from '../game/time';
import { deadOrAlive, role } from '../mechanisms/calls';
import { wolvesDealt } from '../mechanisms/cards';
import { banksWin } from '../mechanisms/win';

export const masterTanner = role(
  'master-tanner',
  deadOrAlive(
    banksWin('log.masterTanner.won', (actor) => {
      const { life, death } = holderOf(actor);
      return life === 'dead' && death !== null && death.tick > dayTick(wolvesDealt(actor) + 1);
    }),
  ),
);
