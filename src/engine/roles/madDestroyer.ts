import type { RoleContext } from '../game/context';
import { livingAround, livingWolves } from '../game/players';
import { strike } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { lastAct } from '../mechanisms/death';
import { eitherWay } from '../mechanisms/seating';

function rampage(actor: RoleContext, direction: number): void {
  const reach = Math.max(0, livingWolves(actor.game).length - 1);
  for (const player of livingAround(actor.game, actor.self, direction).slice(0, reach))
    strike(actor, player, 'log.madDestroyer.destroyed');
}

export const madDestroyer = role(
  'mad-destroyer',
  lastAct('madDestroyer.ask', eitherWay(rampage), { hint: 'madDestroyer.hint', guide: 'madDestroyer.guide' }),
);
