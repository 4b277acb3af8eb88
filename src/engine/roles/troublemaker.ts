import { addMark } from '../game/marking';
import { actor } from '../game/phrases';
import { comingDay } from '../game/time';
import { stirred } from '../marks/day';
import { everyNight, role } from '../mechanisms/calls';

export const troublemaker = role(
  'troublemaker',
  everyNight({
    say: 'Will you stir up trouble tomorrow? Nod or shake your head.',
    hint: 'A nod gives tomorrow two eliminations.',
    choice: {
      id: 'stir',
      label: 'They nod',
      icon: 'bullhorn',
      once: 'trouble',
      act: (turn) =>
        addMark(turn, stirred, turn.self, {
          until: comingDay(turn.table),
          text: `${actor(turn)} stirred up a second elimination.`,
        }),
    },
  }),
);
