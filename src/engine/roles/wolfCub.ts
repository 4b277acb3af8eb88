import { nextNight } from '../game/time';
import { enraged } from '../marks/pack';
import { innate, role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';
import { hunts, teachesPack } from '../mechanisms/pack';

export const wolfCub = role(
  'wolf-cub',
  hunts,
  teachesPack('signs.more'),
  innate(leavesBehind(enraged, 'log.wolfCub.gone', nextNight)),
);
