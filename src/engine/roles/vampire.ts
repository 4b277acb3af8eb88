import { comingDay } from '../game/time';
import { bitten } from '../marks/fates';
import { isWolfAttack } from '../mechanisms/attack';
import { everyNight, innate, role } from '../mechanisms/calls';
import { readsAsWolf } from '../mechanisms/disguise';
import { marks } from '../mechanisms/mark';
import { immune } from '../mechanisms/protect';

export const vampire = role(
  'vampire',
  innate(
    everyNight({
      title: 'Vampires',
      together: true,
      say: 'Point to the player you will bite.',
      sayInTruce: 'Look around, and know your kin.',
      hint: 'Tap the victim once all agree.',
      choice: { ...marks(bitten, 'bit', { self: true, until: comingDay }), lethal: true },
    }),
  ),
  innate(immune('Wolves can’t kill a Vampire.', (_, cause) => isWolfAttack(cause))),
  readsAsWolf(true),
);
