import { nextNight } from '../game/time';
import { hexed } from '../marks/pack';
import { role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';

export const outcast = role('outcast', leavesBehind(hexed, 'log.outcast.gone', nextNight));
