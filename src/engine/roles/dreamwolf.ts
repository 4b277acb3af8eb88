import type { RoleContext } from '../game/context';
import { ownMarks } from '../game/marking';
import { now } from '../game/time';
import { memory } from '../marks/claims';
import { innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { remember } from '../mechanisms/memory';
import { huntsWhen, teachesPack } from '../mechanisms/pack';
import { immune } from '../mechanisms/protect';

/** Nothing that happens at this dawn counts yet: the night's attacks land together. */
function isAwake(actor: RoleContext): boolean {
  const { game } = actor;
  const tonight = now(game);
  return (
    game.state.players.some(
      ({ wolf, death }) => wolf && death && (death.tick < tonight || death.stage !== 'dawn'),
    ) || ownMarks(actor, memory).some(({ made }) => made < tonight)
  );
}

export const dreamwolf = role(
  'dreamwolf',
  huntsWhen(isAwake),
  teachesPack('dreamwolf.signs'),
  innate(
    immune(
      'log.dreamwolf.woke',
      (actor, { kind }) => kind === 'pack' && !isAwake(actor),
      (actor) => remember(actor, actor.self),
    ),
  ),
  innate(reminds('hunt', 'dreamwolf.reminder', isAwake)),
);
