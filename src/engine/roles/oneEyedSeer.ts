import { whoAll } from '../game/phrases';
import { isAlive } from '../game/seats';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { checks, tellIfWolf, WOLF_SIGNAL } from '../mechanisms/inspect';
import { recall, remember } from '../mechanisms/memory';

export const oneEyedSeer = role(
  'one-eyed-seer',
  everyNight({
    say: 'Point to the player you will turn your eye on.',
    hint: WOLF_SIGNAL,
    idle(turn) {
      const found = recall(turn).filter((seat) => isAlive(turn.table, seat));
      return found.length > 0 ? `No answer while ${whoAll(found)} lives.` : null;
    },
    choice: checks(
      each((turn, seat) => {
        if (tellIfWolf(turn, seat)) remember(turn, seat);
      }),
    ),
  }),
);
