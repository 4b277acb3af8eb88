import { addMark } from '../game/marking';
import { dazzling } from '../marks/sight';
import { role } from '../mechanisms/calls';

export const apprenticeIllusionist = role('apprentice-illusionist', {
  checked(actor, target) {
    if (target === actor.self) addMark(actor, dazzling, target);
  },
});
