import { firstNight, role } from '../mechanisms/calls';
import { isVillager } from '../mechanisms/cards';
import { shows } from '../mechanisms/learn';

export const elusiveSeer = role(
  'elusive-seer',
  firstNight({
    say: 'elusiveSeer.call',
    signs: ['signs.nobody'],
    hint: 'elusiveSeer.hint',
    show: shows('villagers', isVillager),
  }),
);
