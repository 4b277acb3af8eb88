import { named } from '../game/context';
import { AMEND_ORDER, teamClaim } from '../game/winning';
import { role } from '../mechanisms/calls';
import { sickensWolves } from '../mechanisms/death';
import { amendsEnding } from '../mechanisms/win';
import { privately } from '../messages/message';

export const infected = role(
  'infected',
  sickensWolves,
  amendsEnding(AMEND_ORDER.replace, (actor, claims) =>
    claims.map((claim) =>
      claim.winner === 'village'
        ? teamClaim(actor.game, 'werewolf', privately('log.infected.won', named(actor)))
        : claim,
    ),
  ),
);
