import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { lastAct } from '../mechanisms/death';
import { hunts } from '../mechanisms/pack';
import { onlyNeighbors } from '../mechanisms/seating';

export const assassinWolf = role(
  'assassin-wolf',
  hunts,
  lastAct('you may take one neighbor with you.', [kills('took down', { bar: onlyNeighbors })]),
);
