import type { RoleContext } from '../game/context';
import { wakesTonight } from '../game/night';
import { LEFT, livingAround, neighbors, playerOf, RIGHT } from '../game/players';
import type { Bar, Choice } from '../game/powers';
import type { PlayerId } from '../game/record';
import { privately } from '../messages/message';
import { tell, tellYesOrNo } from './learn';

export const onlyNeighbors: Bar = ({ game, self }, player) =>
  neighbors(game, self).includes(player) ? null : privately('barred.notBeside', { player, actor: self });

/** The choice between the player's own left and right. */
export function eitherWay(act: (actor: RoleContext, direction: number) => void): Choice[] {
  return [
    { id: 'left', label: 'choice.left', icon: 'rotate-right', act: (actor) => act(actor, LEFT) },
    { id: 'right', label: 'choice.right', icon: 'rotate-left', act: (actor) => act(actor, RIGHT) },
  ];
}

/** The circle, cut opposite the player. Someone exactly opposite is on the left. */
export function halves({ game, self }: RoleContext): { left: PlayerId[]; right: PlayerId[] } {
  const others = livingAround(game, self, LEFT);
  const cut = Math.ceil(others.length / 2);
  return { left: others.slice(0, cut), right: others.slice(cut) };
}

export function tellWolvesByHalf(actor: RoleContext): void {
  const { left, right } = halves(actor);
  const wolves = (half: PlayerId[]): number => half.filter((id) => playerOf(actor.game, id).wolf).length;
  tell(actor, {
    kind: 'numbers',
    left: wolves(left),
    right: wolves(right),
    lastOnLeft: left.at(-1) ?? actor.self,
  });
}

export function tellIfNeighborWoke(actor: RoleContext): void {
  const woke = neighbors(actor.game, actor.self).some((id) => wakesTonight(actor.game, id));
  tellYesOrNo(actor, 'neighborWoke', woke);
}
