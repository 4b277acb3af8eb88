import { firstNight, role } from '../mechanisms/calls';
import { isVillageSpecial } from '../mechanisms/cards';
import { diesOnSchedule } from '../mechanisms/death';
import { shows } from '../mechanisms/learn';
import { packAttacks } from '../mechanisms/pack';

export const wiseOldMan = role(
  'wise-old-man',
  firstNight({
    say: 'I will point to everyone with a special role on the village’s side.',
    hint: 'Point to each, without showing roles.',
    show: shows('Special villagers', isVillageSpecial),
  }),
  diesOnSchedule('dusk', 'has said all he came to say.', ({ table }) => table.state.round === 2),
  {
    seerChecks: ({ table, self }, usual) =>
      usual + Number(packAttacks(table).some(({ target }) => target === self)),
  },
);
