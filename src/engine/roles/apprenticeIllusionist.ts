import { addMark } from '../game/marking';
import { dazzling } from '../marks/sight';
import { innate, role } from '../mechanisms/calls';

export const apprenticeIllusionist = role(
  'apprentice-illusionist',
  innate({
    checked(actor, target) {
      if (target === actor.self) addMark(actor, dazzling, target);
    },
  }),
);
