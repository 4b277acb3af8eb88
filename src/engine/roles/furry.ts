import { innate, role } from '../mechanisms/calls';
import { clockBeatTheVote, reminds } from '../mechanisms/day';
import { hunts } from '../mechanisms/pack';

export const furry = role(
  'furry',
  hunts,
  innate(reminds('vote', 'must vote to spare, as the clock ran out.', clockBeatTheVote)),
  innate({
    ballot: {
      watch: (turn) => (clockBeatTheVote(turn) ? [turn.self] : []),
      recount(turn, raised) {
        const moved = Number(clockBeatTheVote(turn) && raised.includes(turn.self));
        return { votesFor: -moved, votesAgainst: moved };
      },
    },
  }),
);
