import { ask, attacksOn, DEFENSE_RANK } from '../game/attacks';
import { named, type RoleContext } from '../game/context';
import type { PlayerId } from '../game/record';
import { condemn } from '../game/votes';
import { each } from '../mechanisms/attack';
import { deadOrAlive, role } from '../mechanisms/calls';
import { canStepIn, isToBeAsked, reprieve, speaksUp } from '../mechanisms/intervene';
import { announce } from '../mechanisms/remarks';
import { aloud, privately } from '../messages/message';

const USE = 'magistrate.ruling';

function overturn(actor: RoleContext, player: PlayerId): void {
  const { game } = actor;
  const deed = privately('log.magistrate.overturned', named(actor));
  if (attacksOn(game, player).length > 0) {
    game.record({ kind: 'verdict', player, verdict: 'annulled' });
    reprieve(actor, player, deed);
  } else {
    announce(actor, aloud('log.overturned'), deed);
    condemn(game, player);
  }
}

export const magistrate = role(
  'magistrate',
  speaksUp({
    rank: DEFENSE_RANK.overrule,
    against: ({ kind }) => kind === 'vote',
    self: true,
    hint: 'magistrate.hint',
    guide: 'magistrate.guide',
    passLabel: 'magistrate.pass',
    choice: { id: 'overturn', label: 'magistrate.overturn', icon: 'gavel', once: USE, act: each(overturn) },
  }),
  deadOrAlive({
    spared(actor, player) {
      if (isToBeAsked(actor, (holder) => canStepIn(holder, USE), USE)) ask(actor, player);
    },
  }),
);
