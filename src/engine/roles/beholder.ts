import { firstNight, role } from '../mechanisms/calls';
import { isSeer } from '../mechanisms/cards';
import { shows } from '../mechanisms/learn';

export const beholder = role(
  'beholder',
  firstNight({
    say: 'I will point to the Seer.',
    hint: 'Point clearly, and stay where you are.',
    show: shows('The Seer', isSeer),
  }),
);
