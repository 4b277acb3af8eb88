import { attack } from '../game/attacks';
import { playerOf } from '../game/players';
import { isNight } from '../game/time';
import { chosen } from '../marks/links';
import { deedOf } from '../mechanisms/attack';
import { firstNight, innate, role } from '../mechanisms/calls';
import { hasChosen, inheritsFromChosen } from '../mechanisms/convert';
import { marks } from '../mechanisms/mark';

export const copycat = role(
  'copycat',
  firstNight({ say: 'copycat.call', hint: 'hint.pick', choice: marks(chosen, 'log.chose') }),
  inheritsFromChosen(({ game }) => !isNight(game)),
  innate({
    death(actor, player) {
      if (!isNight(actor.game) || !hasChosen(actor, player)) return;
      const blame = playerOf(actor.game, player).death?.blame;
      attack(actor, actor.self, deedOf(actor, 'log.copycat.followed', player), { kind: 'fate', blame });
    },
  }),
);
