import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { lastAct } from '../mechanisms/death';

export const hunter = role(
  'hunter',
  lastAct('you may take one player with you. Point to them now.', [kills('shot')]),
);
