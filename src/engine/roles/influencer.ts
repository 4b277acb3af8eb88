import { named, type RoleContext } from '../game/context';
import { holderOf } from '../game/players';
import type { VoteCount } from '../game/powers';
import { deadOrAlive, role } from '../mechanisms/calls';
import { privately } from '../messages/message';

function extraVote(actor: RoleContext): VoteCount {
  const { life } = holderOf(actor);
  return { votesFor: Number(life === 'alive'), votesAgainst: Number(life === 'dead') };
}

export const influencer = role(
  'influencer',
  deadOrAlive({
    ballot: { watch: () => [], recount: extraVote },
    reminder(actor, occasion) {
      const { votesFor, votesAgainst } = extraVote(actor);
      return occasion === 'vote' && votesFor + votesAgainst > 0
        ? privately(votesFor > 0 ? 'influencer.eliminates' : 'influencer.spares', named(actor))
        : null;
    },
  }),
);
