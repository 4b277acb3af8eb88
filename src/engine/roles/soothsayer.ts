import { firstNight, role } from '../mechanisms/calls';
import { comparesTeams } from '../mechanisms/inspect';

export const soothsayer = role(
  'soothsayer',
  firstNight({
    say: 'soothsayer.call',
    signs: ['signs.yesOrNo'],
    hint: 'hint.team',
    choice: comparesTeams,
  }),
);
