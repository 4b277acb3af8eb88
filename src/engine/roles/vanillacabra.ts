import { living, playerOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { isSpecial, wolvesLess } from '../mechanisms/cards';
import { banksWin } from '../mechanisms/win';

export const vanillacabra = role(
  'vanillacabra',
  everyNight({
    say: 'vanillacabra.call',
    signs: ['signs.more'],
    hint: 'vanillacabra.hint',
    choice: kills('log.fedOn', {
      count: wolvesLess(1),
      only: ({ game }, player) => !isSpecial(playerOf(game, player)),
    }),
  }),
  banksWin('log.vanillacabra.won', ({ game }) => living(game, (player) => !isSpecial(player)).length === 0),
);
