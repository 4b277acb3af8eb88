import { SEER_ID } from '../../data/catalog';
import { firstNight, role } from '../mechanisms/calls';
import { isVillageSpecial } from '../mechanisms/cards';
import { diesOnSchedule } from '../mechanisms/death';
import { shows } from '../mechanisms/learn';
import { packAttacks } from '../mechanisms/pack';

export const wiseOldMan = role(
  'wise-old-man',
  firstNight({
    say: 'wiseOldMan.call',
    signs: ['signs.nobody'],
    hint: 'wiseOldMan.hint',
    show: shows('specialVillagers', isVillageSpecial),
  }),
  diesOnSchedule('dusk', 'log.wiseOldMan.died', ({ game }) => game.state.round === 2),
  {
    teaches: { roleId: SEER_ID, sign: 'signs.more' },
    seerChecks: ({ game, self }, usual) =>
      usual + Number(packAttacks(game).some(({ target }) => target === self)),
  },
);
