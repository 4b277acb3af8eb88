import { addMark } from '../game/marking';
import { who } from '../game/phrases';
import { nextNight } from '../game/time';
import { doomed } from '../marks/fates';
import { each } from '../mechanisms/attack';
import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { meets } from '../mechanisms/learn';
import { notYet } from '../mechanisms/mark';

export const mason = role(
  'mason',
  meets('Masons', 'Give them a moment. From now on, anyone who mentions the Masons dies that night.'),
  innate(
    deadOrAlive({
      dayChoice: {
        id: 'mention',
        label: 'Masons mentioned',
        targets: { self: true, bar: notYet(doomed) },
        act: each((turn, seat) =>
          addMark(turn, doomed, seat, {
            until: nextNight(turn.table),
            text: `${who(seat)} mentioned the Masons, and dies tonight.`,
          }),
        ),
      },
    }),
  ),
);
