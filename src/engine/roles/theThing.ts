import { everyNight, role } from '../mechanisms/calls';

export const theThing = role(
  'the-thing',
  everyNight({
    say: 'You may reach out and tap one of your neighbors.',
    hint: 'Give them a moment. There is nothing to record.',
  }),
);
