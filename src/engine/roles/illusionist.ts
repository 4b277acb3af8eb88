import { addMark, marksOf } from '../game/marking';
import { deluding } from '../marks/sight';
import { role } from '../mechanisms/calls';

export const illusionist = role('illusionist', {
  checked(actor, target) {
    if (target === actor.self && marksOf(actor.game, deluding).length === 0) addMark(actor, deluding, target);
  },
});
