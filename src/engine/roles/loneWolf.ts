import { AMEND_ORDER } from '../game/winning';
import { role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { hunts } from '../mechanisms/pack';
import { amendsEnding, soloClaim } from '../mechanisms/win';

export const loneWolf = role(
  'lone-wolf',
  hunts,
  amendsEnding(AMEND_ORDER.replace, (actor, claims) =>
    claims.map((claim) =>
      claim.winner === 'werewolf' && isLastWolf(actor) ? soloClaim(actor, 'log.loneWolf.won') : claim,
    ),
  ),
);
