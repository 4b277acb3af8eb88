import { blinding } from '../marks/sight';
import { role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';

export const eyeOfTheSeer = role('eye-of-the-seer', leavesBehind(blinding, 'log.eyeOfTheSeer.gone'));
