import { firstNight, role } from '../mechanisms/calls';
import { tellWolvesByHalf } from '../mechanisms/seating';

export const theCount = role(
  'the-count',
  firstNight({
    say: 'theCount.call',
    signs: ['signs.halves'],
    hint: 'theCount.hint',
    show: tellWolvesByHalf,
  }),
);
