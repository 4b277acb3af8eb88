import { isOwn } from '../game/context';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { privately } from '../messages/message';

export const mortician = role(
  'mortician',
  everyNight({
    say: 'mortician.call',
    signs: ['signs.pass'],
    hint: 'hint.pickOrPass',
    idle: (actor) =>
      actor.game.state.players.some(({ wolf, death }) => wolf && death !== null && isOwn(actor, death.cause))
        ? privately('mortician.idle')
        : null,
    choice: kills('log.mortician.buried'),
  }),
);
