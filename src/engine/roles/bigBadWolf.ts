import { innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { hunts } from '../mechanisms/pack';

export const bigBadWolf = role(
  'big-bad-wolf',
  hunts,
  innate({ sideVictims: () => 1 }),
  innate(reminds('hunt', 'bigBadWolf.reminder')),
);
