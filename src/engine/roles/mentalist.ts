import { everyNight, role } from '../mechanisms/calls';
import { comparesTeams, TEAM_SIGNAL } from '../mechanisms/inspect';

export const mentalist = role(
  'mentalist',
  everyNight({
    say: 'Point to two players, and learn whether they share a team.',
    hint: TEAM_SIGNAL,
    choice: comparesTeams,
  }),
);
