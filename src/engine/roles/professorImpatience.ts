import { impatient } from '../marks/pack';
import { role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';

export const professorImpatience = role(
  'professor-impatience',
  leavesBehind(impatient, 'From now on: two eliminations a day, and two victims a night.'),
);
