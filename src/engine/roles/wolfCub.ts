import { nextNight } from '../game/time';
import { enraged } from '../marks/pack';
import { innate, role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';
import { hunts } from '../mechanisms/pack';

export const wolfCub = role('wolf-cub', hunts, innate(leavesBehind(enraged, 'log.wolfCub.gone', nextNight)));
