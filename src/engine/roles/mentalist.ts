import { everyNight, role } from '../mechanisms/calls';
import { comparesTeams } from '../mechanisms/inspect';

export const mentalist = role(
  'mentalist',
  everyNight({
    say: 'mentalist.call',
    hint: 'hint.team',
    choice: comparesTeams,
  }),
);
