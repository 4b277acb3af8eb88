import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { lastAct } from '../mechanisms/death';
import { hunts } from '../mechanisms/pack';
import { onlyNeighbors } from '../mechanisms/seating';

export const assassinWolf = role(
  'assassin-wolf',
  hunts,
  lastAct('assassinWolf.ask', [kills('log.assassinWolf.tookDown', { bar: onlyNeighbors })]),
);
