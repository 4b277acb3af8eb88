import { addMark, marksOf } from '../game/marking';
import { deluding } from '../marks/sight';
import { role } from '../mechanisms/calls';

export const illusionist = role('illusionist', {
  checked(turn, target) {
    if (target === turn.self && marksOf(turn.table, deluding).length === 0) addMark(turn, deluding, target);
  },
});
