import { holderOf } from '../game/players';
import { WIN_RANK } from '../game/winning';
import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { soloClaim } from '../mechanisms/win';

export const tanner = role(
  'tanner',
  innate(reminds('verdict', 'tanner.warning')),
  deadOrAlive(
    innate({
      houseRule: 'tannerEndsGame',
      claim(actor) {
        const rank = actor.game.setup.rules.tannerEndsGame ? WIN_RANK.deathWish : WIN_RANK.banked;
        return holderOf(actor).life === 'dead' ? soloClaim(actor, 'log.tanner.won', rank) : null;
      },
    }),
  ),
);
