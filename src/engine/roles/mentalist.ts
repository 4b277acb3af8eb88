import { everyNight, role } from '../mechanisms/calls';
import { comparesTeams } from '../mechanisms/inspect';

export const mentalist = role(
  'mentalist',
  everyNight({
    say: 'mentalist.call',
    signs: ['signs.yesOrNo'],
    hint: 'hint.team',
    choice: comparesTeams,
  }),
);
