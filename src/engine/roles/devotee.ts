import { living } from '../game/players';
import { everyNight, role } from '../mechanisms/calls';
import { isPackWolf } from '../mechanisms/cards';
import { pointOut } from '../mechanisms/learn';
import { recall, remember } from '../mechanisms/memory';
import { seededRandom, shuffled } from '../random';

export const devotee = role(
  'devotee',
  everyNight({
    say: 'devotee.call',
    signs: ['signs.nobody'],
    hint: 'devotee.hint',
    show(actor) {
      const { game } = actor;
      const unseen = living(game, isPackWolf).filter((player) => !recall(actor).includes(player));
      const shown = shuffled(unseen, seededRandom(game.setup.seed + game.state.round)).slice(0, 1);
      for (const player of shown) remember(actor, player);
      pointOut(actor, 'oneWolf', shown);
    },
  }),
);
