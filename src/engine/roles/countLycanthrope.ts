import { firstNight, role } from '../mechanisms/calls';
import { livingSeers } from '../mechanisms/cards';
import { tell } from '../mechanisms/learn';
import { halves, tellWolvesByHalf } from '../mechanisms/seating';

export const countLycanthrope = role(
  'count-lycanthrope',
  firstNight({
    say: 'I will show you how many wolves sit on each side of you, then which side the Seer is on.',
    hint: 'Show where the circle is cut, then give both signals.',
    show(turn) {
      tellWolvesByHalf(turn);
      for (const seer of livingSeers(turn.table)) {
        const value = halves(turn).left.includes(seer) ? 'left' : 'right';
        tell(turn, {
          value,
          icon: 'eye',
          gesture: `Wave to their ${value}`,
          meaning: `The Seer is on their ${value}.`,
        });
      }
    },
  }),
);
