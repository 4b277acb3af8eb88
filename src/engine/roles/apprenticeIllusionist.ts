import { addMark } from '../game/marking';
import { dazzling } from '../marks/sight';
import { role } from '../mechanisms/calls';

export const apprenticeIllusionist = role('apprentice-illusionist', {
  checked(turn, target) {
    if (target === turn.self) addMark(turn, dazzling, target);
  },
});
