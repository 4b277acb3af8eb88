import { innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { hunts, teachesPack } from '../mechanisms/pack';

export const bigBadWolf = role(
  'big-bad-wolf',
  hunts,
  teachesPack('bigBadWolf.signs'),
  innate({ sideVictims: () => 1 }),
  innate(reminds('hunt', 'bigBadWolf.reminder')),
);
