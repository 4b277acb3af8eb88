import { firstNight, role } from '../mechanisms/calls';
import { checksForSeer } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';

export const prairieWolf = role(
  'prairie-wolf',
  hunts,
  firstNight({ say: 'prairieWolf.call', signs: ['signs.guess'], hint: 'hint.seer', choice: checksForSeer }),
);
