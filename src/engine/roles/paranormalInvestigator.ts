import { neighbors } from '../game/seats';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { checks, tellIfWolfAmong } from '../mechanisms/inspect';

export const paranormalInvestigator = role(
  'paranormal-investigator',
  everyNight({
    say: 'Will you investigate tonight? If so, point, and learn whether a wolf is there or next door.',
    hint: 'Tap the middle player. Thumbs up means a wolf among the three. They may pass.',
    choice: {
      ...checks(
        each((turn, seat) => tellIfWolfAmong(turn, [seat, ...neighbors(turn.table, seat)])),
        { self: true },
      ),
      once: 'investigation',
    },
  }),
);
