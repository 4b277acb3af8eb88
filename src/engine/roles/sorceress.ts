import { everyNight, role } from '../mechanisms/calls';
import { checksForSeer } from '../mechanisms/inspect';

export const sorceress = role(
  'sorceress',
  everyNight({ say: 'sorceress.call', signs: ['signs.guess'], hint: 'hint.seer', choice: checksForSeer }),
);
