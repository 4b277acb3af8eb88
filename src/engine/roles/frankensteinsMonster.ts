import { roleOf } from '../../data/catalog';
import { holderOf, playerOf } from '../game/players';
import { innate, role } from '../mechanisms/calls';
import { convert } from '../mechanisms/convert';

export const frankensteinsMonster = role(
  'frankensteins-monster',
  innate({
    inherits: true,
    death(actor, player) {
      const { game, self } = actor;
      const dead = roleOf(game.roles, playerOf(game, player).roleId);
      const { gained } = holderOf(actor);
      const hasAbility = game.rulebook
        .powersOf(dead)
        .some((power) => !power.innate && power.call?.nights?.at(-1) !== 1);
      if (!hasAbility || gained.includes(dead.id)) return;
      convert(actor, self, { kind: 'abilities', to: { gained: [...gained, dead.id] } });
    },
  }),
);
