import { firstNight, role } from '../mechanisms/calls';
import { livingSeers } from '../mechanisms/cards';
import { tell } from '../mechanisms/learn';
import { halves, tellWolvesByHalf } from '../mechanisms/seating';

export const countLycanthrope = role(
  'count-lycanthrope',
  firstNight({
    say: 'countLycanthrope.call',
    signs: ['signs.halves'],
    hint: 'countLycanthrope.hint',
    show(actor) {
      tellWolvesByHalf(actor);
      for (const seer of livingSeers(actor.game)) {
        const side = halves(actor).left.includes(seer) ? 'left' : 'right';
        tell(actor, { kind: 'side', side });
      }
    },
  }),
);
