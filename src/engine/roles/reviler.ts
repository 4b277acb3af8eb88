import { playerOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { isVillageSpecial } from '../mechanisms/cards';

export const reviler = role(
  'reviler',
  everyNight({
    say: 'reviler.call',
    signs: ['signs.pass'],
    hint: 'hint.pickOrPass',
    choice: kills('log.reviler.struck', {
      only: ({ game }, player) => isVillageSpecial(playerOf(game, player)),
      backfires: true,
    }),
  }),
);
