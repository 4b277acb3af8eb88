import { comingDay } from '../game/time';
import { mourned } from '../marks/day';
import { role } from '../mechanisms/calls';
import { leavesBehind } from '../mechanisms/death';

export const innocent = role(
  'innocent',
  leavesBehind(
    mourned,
    'For a day, the village votes until someone on the werewolves’ side is out.',
    comingDay,
  ),
);
