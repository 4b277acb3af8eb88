import { named, type RoleContext } from '../game/context';
import { holderOf } from '../game/players';
import type { VoteRule } from '../game/powers';
import { deadOrAlive, role } from '../mechanisms/calls';
import { privately } from '../messages/message';

function extraVote(actor: RoleContext): VoteRule | null {
  const { life } = holderOf(actor);
  if (life === 'left' || actor.game.setup.rules.voting === 'plurality') return null;
  return { kind: life === 'alive' ? 'addsFor' : 'addsAgainst' };
}

export const influencer = role(
  'influencer',
  deadOrAlive({
    ballot: extraVote,
    reminder(actor, occasion) {
      const vote = occasion === 'vote' && extraVote(actor);
      return vote
        ? privately(vote.kind === 'addsFor' ? 'influencer.eliminates' : 'influencer.spares', named(actor))
        : null;
    },
  }),
);
