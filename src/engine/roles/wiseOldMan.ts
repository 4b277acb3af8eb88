import { firstNight, role } from '../mechanisms/calls';
import { isVillageSpecial } from '../mechanisms/cards';
import { diesOnSchedule } from '../mechanisms/death';
import { shows } from '../mechanisms/learn';
import { packAttacks } from '../mechanisms/pack';

export const wiseOldMan = role(
  'wise-old-man',
  firstNight({
    say: 'wiseOldMan.call',
    hint: 'wiseOldMan.hint',
    show: shows('specialVillagers', isVillageSpecial),
  }),
  diesOnSchedule('dusk', 'log.wiseOldMan.died', ({ game }) => game.state.round === 2),
  {
    seerChecks: ({ game, self }, usual) =>
      usual + Number(packAttacks(game).some(({ target }) => target === self)),
  },
);
