import { AMEND_ORDER, WIN_RANK } from '../game/winning';
import { role } from '../mechanisms/calls';
import { amendsEnding, soloClaim } from '../mechanisms/win';

export const spoiler = role(
  'spoiler',
  amendsEnding(AMEND_ORDER.usurp, (actor, claims) =>
    claims.some(({ rank }) => rank === WIN_RANK.deathWish)
      ? claims
      : [
          ...claims.filter(({ rank }) => rank === WIN_RANK.usurper),
          soloClaim(actor, 'log.spoiler.won', WIN_RANK.usurper),
        ],
  ),
);
