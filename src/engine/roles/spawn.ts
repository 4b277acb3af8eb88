import { role } from '../mechanisms/calls';
import { isLastWolf, wolfDied } from '../mechanisms/cards';
import { heir, turnWolf } from '../mechanisms/convert';
import { huntsOnceTurned } from '../mechanisms/pack';

export const spawn = role(
  'spawn',
  huntsOnceTurned,
  heir(
    (actor, { wolf, roleId }) => wolf || roleId === actor.role.id,
    (actor) => {
      if (wolfDied(actor) && isLastWolf(actor)) turnWolf(actor);
    },
  ),
);
