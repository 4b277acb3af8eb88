import { everyNight, role } from '../mechanisms/calls';
import { checksForSeer, SEER_SIGNAL } from '../mechanisms/inspect';

export const sorceress = role(
  'sorceress',
  everyNight({ say: 'Point to the player you think is the Seer.', hint: SEER_SIGNAL, choice: checksForSeer }),
);
