import { roleOf } from '../../data/catalog';
import type { RoleContext } from '../game/context';
import { holderOf, playerOf } from '../game/players';
import type { PlayerId } from '../game/record';
import type { Player } from '../game/state';
import { role } from '../mechanisms/calls';
import { convert, heir } from '../mechanisms/convert';

function hasAbility({ game }: RoleContext, { roleId }: Player): boolean {
  return game.rulebook
    .powersOf(roleOf(game.roles, roleId))
    .some((power) => !power.innate && power.call?.nights?.at(-1) !== 1);
}

function gain(actor: RoleContext, dead: PlayerId): void {
  const { roleId } = playerOf(actor.game, dead);
  const { gained } = holderOf(actor);
  if (!gained.includes(roleId))
    convert(actor, actor.self, { kind: 'abilities', to: { gained: [...gained, roleId] } });
}

export const frankensteinsMonster = role('frankensteins-monster', {
  ...heir(hasAbility, gain),
  inherits: true,
});
