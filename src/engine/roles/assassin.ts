import { now } from '../game/time';
import { role } from '../mechanisms/calls';
import { killsWithALook, watchedFor } from '../mechanisms/day';
import { recall, remember } from '../mechanisms/memory';
import { privately } from '../messages/message';

export const assassin = role(
  'assassin',
  watchedFor({
    ...killsWithALook,
    barred: (actor) => (recall(actor).length > 0 ? privately('assassin.onceADay') : null),
    act(actor, players) {
      remember(actor, actor.self, now(actor.game));
      killsWithALook.act(actor, players);
    },
  }),
);
