import { lover } from '../marks/links';
import { firstNight, role } from '../mechanisms/calls';
import { bearers, marks } from '../mechanisms/mark';

export const cupid = role(
  'cupid',
  firstNight({
    say: 'Point to two players who will fall in love.',
    hint: 'Tap both. Cupid may be one of them.',
    choice: marks(lover, 'paired', { count: () => 2, exact: true, self: true }),
  }),
  firstNight({
    title: 'Lovers',
    lead: 'I will tap the two lovers.',
    say: 'Look at each other.',
    hint: 'Walk the whole circle, and tap both shoulders.',
    together: true,
    audience: ({ table }) => bearers(table, lover),
  }),
);
