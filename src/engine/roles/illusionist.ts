import { addMark, marksOf } from '../game/marking';
import { deluding } from '../marks/sight';
import { innate, role } from '../mechanisms/calls';

export const illusionist = role(
  'illusionist',
  innate({
    checked(actor, target) {
      if (target === actor.self && marksOf(actor.game, deluding).length === 0)
        addMark(actor, deluding, target);
    },
  }),
);
