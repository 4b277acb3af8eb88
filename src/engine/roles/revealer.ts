import { playerOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';

export const revealer = role(
  'revealer',
  everyNight({
    say: 'revealer.call',
    signs: ['signs.pass'],
    hint: 'hint.pickOrPass',
    choice: kills('log.revealer.unmasked', {
      only: ({ game }, player) => playerOf(game, player).wolf,
      backfires: true,
    }),
  }),
);
