import type { Role } from '../../data/types';
import { marksOf } from '../game/marking';
import { living, roleAt } from '../game/seats';
import { undecided } from '../marks/pack';
import { kills } from '../mechanisms/attack';
import { deadOrAlive, everyNight, role, TAP_PICK } from '../mechanisms/calls';
import { banksWin } from '../mechanisms/win';

function actsAtNight({ nightOrder, firstNightOnly }: Role): boolean {
  return nightOrder !== null && !firstNightOnly;
}

export const bogeyman = role(
  'bogeyman',
  everyNight({
    say: 'Point to your victim, in case the pack was too slow.',
    hint: `${TAP_PICK} It counts only if the pack made no choice.`,
    choice: kills('set the slow pack on', {
      kind: 'pack',
      only: ({ table }) => marksOf(table, undecided).length > 0,
    }),
  }),
  deadOrAlive(
    banksWin(
      'has the night to themselves.',
      ({ table, self }) =>
        living(table, (_, seat) => seat !== self && actsAtNight(roleAt(table, seat))).length === 0,
    ),
  ),
);
