import type { RoleContext } from '../game/context';
import { now } from '../game/time';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { besidePackVictim, hunts, withoutPackVictim } from '../mechanisms/pack';
import { privately } from '../messages/message';

function isHungry({ game }: RoleContext): boolean {
  const { round, players } = game.state;
  return round > 1 && !players.some(({ death }) => death?.kind === 'vote' && death.tick === now(game) - 1);
}

export const starvingWolf = role(
  'starving-wolf',
  hunts,
  everyNight({
    say: 'starvingWolf.call',
    hint: 'hint.pickOrPass',
    idle: (actor) => (isHungry(actor) ? withoutPackVictim(actor) : privately('starvingWolf.idle')),
    choice: kills('log.starvingWolf.attacked', { kind: 'pack', bar: besidePackVictim }),
  }),
);
