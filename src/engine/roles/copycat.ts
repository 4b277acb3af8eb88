import { attack } from '../game/attacks';
import { playerOf } from '../game/players';
import { isNight } from '../game/time';
import { chosen } from '../marks/links';
import { deedOf } from '../mechanisms/attack';
import { firstNight, role } from '../mechanisms/calls';
import { become, cardHeldBy, whenChosenDies } from '../mechanisms/convert';
import { marks } from '../mechanisms/mark';

export const copycat = role(
  'copycat',
  firstNight({ say: 'copycat.call', hint: 'hint.pick', choice: marks(chosen, 'log.chose') }),
  whenChosenDies((actor, player) => {
    const { death } = playerOf(actor.game, player);
    if (isNight(actor.game))
      attack(actor, actor.self, deedOf(actor, 'log.copycat.followed', player), {
        kind: 'fate',
        blame: death?.blame,
      });
    else become(actor, cardHeldBy(actor.game, player));
  }),
);
