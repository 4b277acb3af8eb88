import { everyNight, role } from '../mechanisms/calls';

export const theThing = role(
  'the-thing',
  everyNight({
    say: 'theThing.call',
    hint: 'theThing.hint',
  }),
);
