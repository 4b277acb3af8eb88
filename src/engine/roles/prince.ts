import type { RoleContext } from '../game/context';
import { hasSpent, spend } from '../game/marking';
import { holderOf } from '../game/players';
import { role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { immune } from '../mechanisms/protect';
import { announce } from '../mechanisms/remarks';
import { aloud } from '../messages/message';

const USE = 'prince.pardon';

function showCrown(actor: RoleContext): void {
  spend(actor, USE);
  // Whoever has only gained the pardon has no title to show.
  if (holderOf(actor).roleId === actor.role.id)
    announce(actor, aloud('log.prince.pardoned', { player: actor.self }));
}

export const prince = role(
  'prince',
  immune('log.prince.survived', (actor, { kind }) => kind === 'vote' && !hasSpent(actor, USE), showCrown),
  reminds('verdict', 'prince.warning', (actor) => !hasSpent(actor, USE)),
);
