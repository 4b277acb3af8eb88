import { firstNight, role } from '../mechanisms/calls';
import { tellWolvesByHalf } from '../mechanisms/seating';

export const theCount = role(
  'the-count',
  firstNight({
    say: 'theCount.call',
    hint: 'theCount.hint',
    show: tellWolvesByHalf,
  }),
);
