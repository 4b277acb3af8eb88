import { isAlive } from '../game/players';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { checks, tellIfWolf } from '../mechanisms/inspect';
import { recall, remember } from '../mechanisms/memory';
import { privately } from '../messages/message';

export const oneEyedSeer = role(
  'one-eyed-seer',
  everyNight({
    say: 'oneEyedSeer.call',
    signs: ['signs.wolf', 'signs.noAnswer'],
    hint: 'hint.wolf',
    idle(actor) {
      const found = recall(actor).filter((player) => isAlive(actor.game, player));
      return found.length > 0 ? privately('oneEyedSeer.idle', { players: found }) : null;
    },
    choice: checks(
      each((actor, player) => {
        if (tellIfWolf(actor, player)) remember(actor, player);
      }),
    ),
  }),
);
