import { firstNight, role } from '../mechanisms/calls';
import { comparesTeams } from '../mechanisms/inspect';

export const soothsayer = role(
  'soothsayer',
  firstNight({
    say: 'soothsayer.call',
    hint: 'hint.team',
    choice: comparesTeams,
  }),
);
