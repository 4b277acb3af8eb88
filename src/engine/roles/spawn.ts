import { playerOf } from '../game/players';
import { innate, role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { turnWolf } from '../mechanisms/convert';
import { huntsOnceTurned } from '../mechanisms/pack';

export const spawn = role(
  'spawn',
  huntsOnceTurned,
  innate({
    death(actor, player) {
      if (playerOf(actor.game, player).wolf && isLastWolf(actor)) turnWolf(actor);
    },
  }),
);
