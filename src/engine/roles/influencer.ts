import { actor } from '../game/phrases';
import type { Turn, VoteCount } from '../game/powers';
import { ownSeat } from '../game/seats';
import { deadOrAlive, role } from '../mechanisms/calls';

function extraVote(turn: Turn): VoteCount {
  const { life } = ownSeat(turn);
  return { votesFor: Number(life === 'alive'), votesAgainst: Number(life === 'dead') };
}

export const influencer = role(
  'influencer',
  deadOrAlive({
    ballot: { watch: () => [], recount: extraVote },
    reminder(turn, occasion) {
      const { votesFor, votesAgainst } = extraVote(turn);
      return occasion === 'vote' && votesFor + votesAgainst > 0
        ? `${actor(turn)} adds one vote to ${votesFor > 0 ? 'eliminate' : 'spare'}.`
        : null;
    },
  }),
);
