import type { RoleContext } from '../game/context';
import type { Death } from '../game/facts';
import { now } from '../game/time';
import { kills } from '../mechanisms/attack';
import { everyNight, innate, role } from '../mechanisms/calls';
import { besidePackVictim, hunts, withoutPackVictim } from '../mechanisms/pack';
import { privately } from '../messages/message';
import { martyr } from './martyr';

function isByVote({ kind, cause }: Death): boolean {
  return kind === 'vote' || cause.roleId === martyr.id;
}

function isHungry({ game }: RoleContext): boolean {
  const { round, players } = game.state;
  return round > 1 && !players.some(({ death }) => death?.tick === now(game) - 1 && isByVote(death));
}

export const starvingWolf = role(
  'starving-wolf',
  hunts,
  innate(
    everyNight({
      say: 'starvingWolf.call',
      signs: ['signs.pass'],
      hint: 'hint.pickOrPass',
      idle: (actor) => (isHungry(actor) ? withoutPackVictim(actor) : privately('starvingWolf.idle')),
      choice: kills('log.starvingWolf.attacked', { kind: 'pack', bar: besidePackVictim }),
    }),
  ),
);
