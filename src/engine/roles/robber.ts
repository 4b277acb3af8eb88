import type { RoleContext } from '../game/context';
import { spend } from '../game/marking';
import type { PlayerId } from '../game/record';
import { each } from '../mechanisms/attack';
import { firstNight, role } from '../mechanisms/calls';
import { become, cardHeldBy } from '../mechanisms/convert';
import { tellNewRole, tellRole } from '../mechanisms/learn';

const USE = 'robber.theft';

function rob(actor: RoleContext, victim: PlayerId): void {
  const own = cardHeldBy(actor.game, actor.self);
  become(actor, cardHeldBy(actor.game, victim));
  become(actor, own, victim);
  spend({ ...actor, self: victim }, USE);
  tellRole(actor, actor.self);
  tellNewRole(actor, victim);
}

export const robber = role(
  'robber',
  firstNight({
    say: 'robber.call',
    hint: 'robber.hint',
    choice: { id: 'rob', label: 'choice.rob', once: USE, targets: {}, act: each(rob) },
  }),
);
