import { attack } from '../game/attacks';
import { isTruce } from '../game/prompts/offers';
import { deedOf, strike } from '../mechanisms/attack';
import { innate, role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { hunts } from '../mechanisms/pack';

export const kamikazeWolf = role(
  'kamikaze-wolf',
  hunts,
  innate({
    checked(actor, target, checker) {
      if (target !== actor.self || isLastWolf(actor) || isTruce(actor.game)) return;
      strike(actor, checker, 'log.kamikazeWolf.struck');
      attack(actor, target, deedOf(actor, 'log.kamikazeWolf.fell', checker));
    },
  }),
);
