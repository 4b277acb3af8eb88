import { firstNight, role } from '../mechanisms/calls';
import { tellWolvesByHalf } from '../mechanisms/seating';

export const theCount = role(
  'the-count',
  firstNight({
    say: 'I will show you how many wolves sit on your left, and how many on your right.',
    hint: 'Show where the circle is cut, then hold up fingers on each side.',
    show: tellWolvesByHalf,
  }),
);
