import { firstNight, role } from '../mechanisms/calls';
import { isVillager } from '../mechanisms/cards';
import { shows } from '../mechanisms/learn';

export const elusiveSeer = role(
  'elusive-seer',
  firstNight({
    say: 'I will point to every plain Villager.',
    hint: 'Point to each in turn.',
    show: shows('Plain Villagers', isVillager),
  }),
);
