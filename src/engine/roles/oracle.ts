import { everyNight, role } from '../mechanisms/calls';
import { checksRole } from '../mechanisms/inspect';

export const oracle = role(
  'oracle',
  everyNight({
    say: 'oracle.call',
    signs: ['signs.card', 'signs.once'],
    hint: 'oracle.hint',
    choice: { ...checksRole, once: 'oracle.vision' },
  }),
);
