import { actor, who } from '../game/phrases';
import { seatAt } from '../game/seats';
import { isNight } from '../game/time';
import { chosen } from '../marks/links';
import { attack } from '../mechanisms/attack';
import { firstNight, role, TAP_PICK } from '../mechanisms/calls';
import { become, cardAt, whenChosenDies } from '../mechanisms/convert';
import { marks } from '../mechanisms/mark';

export const copycat = role(
  'copycat',
  firstNight({ say: 'Point to the player you will copy.', hint: TAP_PICK, choice: marks(chosen, 'chose') }),
  whenChosenDies((turn, seat) => {
    const { death } = seatAt(turn.table, seat);
    if (isNight(turn.table))
      attack(turn, turn.self, `${actor(turn)} followed ${who(seat)} to the grave.`, 'fate', death?.blame);
    else become(turn, cardAt(turn.table, seat));
  }),
);
