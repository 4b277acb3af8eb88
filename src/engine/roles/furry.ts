import { innate, role } from '../mechanisms/calls';
import { clockBeatTheVote, reminds } from '../mechanisms/day';
import { hunts } from '../mechanisms/pack';

export const furry = role(
  'furry',
  hunts,
  innate(reminds('vote', 'furry.reminder', clockBeatTheVote)),
  innate({
    ballot: {
      watch: (actor) => (clockBeatTheVote(actor) ? [actor.self] : []),
      recount(actor, raised) {
        const moved = Number(clockBeatTheVote(actor) && raised.includes(actor.self));
        return { votesFor: -moved, votesAgainst: moved };
      },
    },
  }),
);
