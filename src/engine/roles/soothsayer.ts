import { firstNight, role } from '../mechanisms/calls';
import { comparesTeams, TEAM_SIGNAL } from '../mechanisms/inspect';

export const soothsayer = role(
  'soothsayer',
  firstNight({
    say: 'Point to two players, and learn whether they are on one side.',
    hint: TEAM_SIGNAL,
    choice: comparesTeams,
  }),
);
