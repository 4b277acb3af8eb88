import { everyNight, role } from '../mechanisms/calls';
import { wolfDied } from '../mechanisms/cards';
import { checksForSeer, SEER_SIGNAL } from '../mechanisms/inspect';
import { hunts } from '../mechanisms/pack';

export const sorcererWolf = role(
  'sorcerer-wolf',
  hunts,
  everyNight({
    say: 'If no wolf has died, point to the player you take for the Seer.',
    hint: SEER_SIGNAL,
    idle: (turn) => (wolfDied(turn) ? 'A wolf has died, so the search is over.' : null),
    choice: checksForSeer,
  }),
);
