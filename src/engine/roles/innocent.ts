import { comingDay } from '../game/time';
import { outraged } from '../marks/day';
import { role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';

export const innocent = role('innocent', leavesBehind(outraged, 'log.innocent.gone', comingDay));
