import { addMark } from '../game/marking';
import { nextNight } from '../game/time';
import { doomed } from '../marks/fates';
import { each } from '../mechanisms/attack';
import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { meets } from '../mechanisms/learn';
import { notYet } from '../mechanisms/mark';
import { privately } from '../messages/message';

export const mason = role(
  'mason',
  meets('mason.hint', 'mason.signs'),
  innate(
    deadOrAlive({
      dayChoice: {
        id: 'mention',
        label: 'mason.mentioned',
        targets: { self: true, bar: notYet(doomed) },
        act: each((actor, player) =>
          addMark(actor, doomed, player, {
            until: nextNight(actor.game),
            deed: privately('log.mason.mentioned', { player }),
          }),
        ),
      },
    }),
  ),
);
