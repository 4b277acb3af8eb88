import { now } from '../game/time';
import { everyNight, role } from '../mechanisms/calls';
import { checksForWolf } from '../mechanisms/inspect';
import { privately } from '../messages/message';

export const reactiveSeer = role(
  'reactive-seer',
  everyNight({
    say: 'reactiveSeer.call',
    signs: ['signs.wolf', 'signs.noAnswer'],
    hint: 'hint.wolf',
    idle: ({ game }) =>
      game.state.players.some(({ death }) => death?.team === 'village' && death.tick === now(game) - 1)
        ? null
        : privately('reactiveSeer.idle'),
    choice: checksForWolf,
  }),
);
