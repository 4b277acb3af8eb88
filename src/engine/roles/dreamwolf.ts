import type { RoleContext } from '../game/context';
import { innate, role } from '../mechanisms/calls';
import { wolfDied } from '../mechanisms/cards';
import { reminds } from '../mechanisms/day';
import { recall, remember } from '../mechanisms/memory';
import { huntsWhen } from '../mechanisms/pack';
import { immune } from '../mechanisms/protect';

function isAwake(actor: RoleContext): boolean {
  return wolfDied(actor) || recall(actor).length > 0;
}

export const dreamwolf = role(
  'dreamwolf',
  huntsWhen(isAwake),
  innate(
    immune(
      'log.dreamwolf.woke',
      (actor, { kind }) => kind === 'pack' && !isAwake(actor),
      (actor) => remember(actor, actor.self),
    ),
  ),
  innate(reminds('hunt', 'dreamwolf.reminder', isAwake)),
);
