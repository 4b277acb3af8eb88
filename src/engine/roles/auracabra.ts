import { playerOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { isSpecial, wolvesLess } from '../mechanisms/cards';
import { winsAmongLastTwo } from '../mechanisms/win';

export const auracabra = role(
  'auracabra',
  everyNight({
    say: 'auracabra.call',
    signs: ['signs.more'],
    hint: 'auracabra.hint',
    choice: kills('log.fedOn', {
      count: wolvesLess(1),
      only: ({ game }, player) => isSpecial(playerOf(game, player)),
    }),
  }),
  winsAmongLastTwo,
);
