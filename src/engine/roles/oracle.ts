import { everyNight, role } from '../mechanisms/calls';
import { checksRole, ROLE_SIGNAL } from '../mechanisms/inspect';

export const oracle = role(
  'oracle',
  everyNight({
    say: 'Will you use your one vision tonight? If so, point.',
    hint: `${ROLE_SIGNAL} They may pass.`,
    choice: { ...checksRole, once: 'vision' },
  }),
);
