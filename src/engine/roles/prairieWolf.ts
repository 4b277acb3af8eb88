import { firstNight, role } from '../mechanisms/calls';
import { checksForSeer, SEER_SIGNAL } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';

export const prairieWolf = role(
  'prairie-wolf',
  hunts,
  firstNight({ say: 'Point to the player you take for the Seer.', hint: SEER_SIGNAL, choice: checksForSeer }),
);
