import { livingWolves, playerOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { winsAsSoleSurvivor } from '../mechanisms/win';

export const chupacabra = role(
  'chupacabra',
  everyNight({
    say: 'chupacabra.call',
    hint: 'chupacabra.hint',
    choice: kills('log.fedOn', {
      only: ({ game }, player) => playerOf(game, player).wolf || livingWolves(game).length === 0,
    }),
  }),
  winsAsSoleSurvivor,
);
