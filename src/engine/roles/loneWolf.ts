import { AMEND_ORDER } from '../game/winning';
import { role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { hunts } from '../mechanisms/pack';
import { amendsEnding, soloClaim } from '../mechanisms/win';

export const loneWolf = role(
  'lone-wolf',
  hunts,
  amendsEnding(AMEND_ORDER.replace, (turn, claims) =>
    claims.map((claim) =>
      claim.winner === 'werewolf' && isLastWolf(turn)
        ? soloClaim(turn, 'is the last wolf, and can’t be outvoted.')
        : claim,
    ),
  ),
);
