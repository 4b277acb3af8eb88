import { actor } from '../game/phrases';
import { AMEND_ORDER, teamClaim } from '../game/winning';
import { role } from '../mechanisms/calls';
import { sickensWolves } from '../mechanisms/death';
import { amendsEnding } from '../mechanisms/win';

export const infected = role(
  'infected',
  sickensWolves,
  amendsEnding(AMEND_ORDER.replace, (turn, claims) =>
    claims.map((claim) =>
      claim.winner === 'village'
        ? teamClaim(turn.table, 'werewolf', `${actor(turn)} lived, and the sickness spreads.`)
        : claim,
    ),
  ),
);
