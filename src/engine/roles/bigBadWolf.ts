import { role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { hunts } from '../mechanisms/pack';

export const bigBadWolf = role(
  'big-bad-wolf',
  hunts,
  { sideVictims: () => 1 },
  reminds('hunt', 'bigBadWolf.reminder'),
);
