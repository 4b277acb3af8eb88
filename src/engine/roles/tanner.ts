import { ownSeat } from '../game/seats';
import { WIN_RANK } from '../game/winning';
import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { soloClaim } from '../mechanisms/win';

export const tanner = role(
  'tanner',
  deadOrAlive(
    innate({
      houseRule: 'tannerEndsGame',
      claim(turn) {
        const rank = turn.table.setup.rules.tannerEndsGame ? WIN_RANK.deathWish : WIN_RANK.banked;
        return ownSeat(turn).life === 'dead'
          ? soloClaim(turn, 'wanted nothing more than to die.', rank)
          : null;
      },
    }),
  ),
);
