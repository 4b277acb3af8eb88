import { nextNight } from '../game/time';
import { hexed } from '../marks/pack';
import { role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';

export const outcast = role(
  'outcast',
  leavesBehind(hexed, 'No village power works on the coming night.', nextNight),
);
