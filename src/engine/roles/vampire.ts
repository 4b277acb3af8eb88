import { isWolfAttack } from '../game/attacks';
import { comingDay } from '../game/time';
import { bitten } from '../marks/fates';
import { everyNight, innate, role } from '../mechanisms/calls';
import { readsAsWolf } from '../mechanisms/inspect';
import { marks } from '../mechanisms/mark';
import { immune } from '../mechanisms/protect';

export const vampire = role(
  'vampire',
  innate(
    everyNight({
      together: true,
      say: 'vampire.call',
      signs: ['signs.agree'],
      sayInTruce: 'vampire.knowKin',
      hint: 'hint.agree',
      choice: { ...marks(bitten, 'log.bit', { self: true, until: comingDay }), lethal: true },
    }),
  ),
  innate(immune('log.vampire.immune', (_, attack) => isWolfAttack(attack))),
  readsAsWolf(true),
);
