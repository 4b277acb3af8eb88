import { neighbors } from '../game/players';
import { nextNight } from '../game/time';
import { everyNight, role } from '../mechanisms/calls';
import { recall, remember } from '../mechanisms/memory';
import { tellIfNeighborWoke } from '../mechanisms/seating';
import { privately } from '../messages/message';

export const gladys = role(
  'gladys',
  {
    death(actor, player) {
      if (neighbors(actor.game, player).includes(actor.self)) remember(actor, player, nextNight(actor.game));
    },
  },
  everyNight({
    say: 'gladys.call',
    signs: ['signs.yesOrNo'],
    hint: 'gladys.hint',
    idle: (actor) => (recall(actor).length > 0 ? null : privately('gladys.idle')),
    show: tellIfNeighborWoke,
  }),
);
