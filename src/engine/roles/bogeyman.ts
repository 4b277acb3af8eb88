import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import { marksOf } from '../game/marking';
import { living } from '../game/players';
import { isTruce } from '../game/prompts/offers';
import { undecided } from '../marks/pack';
import { kills } from '../mechanisms/attack';
import { deadOrAlive, everyNight, innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { banksWin } from '../mechanisms/win';

function actsAtNight({ nightOrder, firstNightOnly }: Role): boolean {
  return nightOrder !== null && !firstNightOnly;
}

export const bogeyman = role(
  'bogeyman',
  innate(
    everyNight({
      say: 'bogeyman.call',
      hint: 'bogeyman.hint',
      choice: kills('log.bogeyman.setPackOn', {
        kind: 'pack',
        only: ({ game }) => marksOf(game, undecided).length > 0,
      }),
    }),
  ),
  innate(reminds('hunt', 'bogeyman.reminder', ({ game }) => !isTruce(game))),
  deadOrAlive(
    banksWin(
      'log.bogeyman.won',
      ({ game, self }) =>
        living(game, ({ id, roleId }) => id !== self && actsAtNight(roleOf(game.roles, roleId))).length === 0,
    ),
  ),
);
