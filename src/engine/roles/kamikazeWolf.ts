import { actor, who } from '../game/phrases';
import { attack, strike } from '../mechanisms/attack';
import { innate, role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { hunts } from '../mechanisms/pack';

export const kamikazeWolf = role(
  'kamikaze-wolf',
  hunts,
  innate({
    checked(turn, target, checker) {
      if (target !== turn.self || isLastWolf(turn)) return;
      strike(turn, checker, 'felt the check, and fell upon');
      attack(turn, target, `${actor(turn)} went down with ${who(checker)}.`);
    },
  }),
);
