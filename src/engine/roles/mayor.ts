import { role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';

export const mayor = role('mayor', reminds('vote', 'mayor.reminder'), {
  ballot: {
    watch: ({ self }) => [self],
    recount: ({ self }, raised) => ({
      votesFor: Number(raised.includes(self)),
      votesAgainst: Number(!raised.includes(self)),
    }),
  },
});
