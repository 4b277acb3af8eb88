import { neighbors } from '../game/seats';
import { nextNight } from '../game/time';
import { everyNight, role } from '../mechanisms/calls';
import { recall, remember } from '../mechanisms/memory';
import { tellIfNeighborWoke } from '../mechanisms/seating';

export const gladys = role(
  'gladys',
  {
    death(turn, seat) {
      if (neighbors(turn.table, seat).includes(turn.self)) remember(turn, seat, nextNight(turn.table));
    },
  },
  everyNight({
    say: 'If you have just lost a neighbor, I will show you whether either neighbor woke tonight.',
    hint: 'Thumbs up means that one did.',
    idle: (turn) => (recall(turn).length > 0 ? null : 'No neighbor has just died, so signal nothing.'),
    show: tellIfNeighborWoke,
  }),
);
