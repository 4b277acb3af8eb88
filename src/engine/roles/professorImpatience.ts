import { impatient } from '../marks/pack';
import { role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';
import { teachesPack } from '../mechanisms/pack';

export const professorImpatience = role(
  'professor-impatience',
  leavesBehind(impatient, 'log.professorImpatience.gone'),
  teachesPack('signs.more'),
);
