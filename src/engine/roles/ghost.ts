import { holderOf } from '../game/players';
import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { diesOnSchedule } from '../mechanisms/death';

export const ghost = role(
  'ghost',
  diesOnSchedule('nightEnd', 'log.ghost.died', ({ game }) => game.state.round === 1),
  innate(deadOrAlive(reminds('day', 'ghost.reminder', (actor) => holderOf(actor).life === 'dead'))),
);
