import { now } from '../game/time';
import { role } from '../mechanisms/calls';
import { killsWithALook } from '../mechanisms/day';
import { recall, remember } from '../mechanisms/memory';

export const assassin = role('assassin', {
  dayChoice: {
    ...killsWithALook,
    barred: (turn) => (recall(turn).length > 0 ? 'Once a day.' : null),
    act(turn, seats) {
      remember(turn, turn.self, now(turn.table));
      killsWithALook.act(turn, seats);
    },
  },
});
