import { firstNight, role } from '../mechanisms/calls';
import { isSeer } from '../mechanisms/cards';
import { shows } from '../mechanisms/learn';

export const beholder = role(
  'beholder',
  firstNight({
    say: 'beholder.call',
    signs: ['signs.nobody'],
    hint: 'beholder.hint',
    show: shows('seer', isSeer),
  }),
);
