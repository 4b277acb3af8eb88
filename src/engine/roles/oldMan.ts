import { livingWolves } from '../game/players';
import { role } from '../mechanisms/calls';
import { diesOnSchedule } from '../mechanisms/death';

export const oldMan = role(
  'old-man',
  diesOnSchedule('nightEnd', 'log.oldMan.died', ({ game }) => game.state.round > livingWolves(game).length),
);
