import { livingWolves } from '../game/seats';
import { everyNight, role } from '../mechanisms/calls';
import { pointOut } from '../mechanisms/learn';
import { recall, remember } from '../mechanisms/memory';
import { seededRandom, shuffled } from '../random';

export const devotee = role(
  'devotee',
  everyNight({
    say: 'I will point to a wolf you have not seen yet, if there is one.',
    hint: 'The wolf is drawn for you.',
    show(turn) {
      const { table } = turn;
      const unseen = livingWolves(table).filter((seat) => !recall(turn).includes(seat));
      const shown = shuffled(unseen, seededRandom(table.setup.seed + table.state.round)).slice(0, 1);
      for (const seat of shown) remember(turn, seat);
      pointOut(turn, shown, 'Tonight’s wolf');
    },
  }),
);
