import { attack, DEFENSE_RANK } from '../game/attacks';
import { named, type RoleContext } from '../game/context';
import { hasSpent } from '../game/marking';
import type { PlayerId } from '../game/record';
import { each } from '../mechanisms/attack';
import { innate, role } from '../mechanisms/calls';
import { joinTeam } from '../mechanisms/convert';
import { onOwnDeath } from '../mechanisms/death';
import { reprieve, speaksUp } from '../mechanisms/intervene';
import { aloud, privately } from '../messages/message';

const USE = 'reanimator.revival';

function bringBack(actor: RoleContext, target: PlayerId): void {
  const { self } = actor;
  reprieve(actor, target, privately('log.reanimator.revived', named(actor)));
  attack(actor, self, privately('log.reanimator.died', { actor: self, target }), {
    kind: 'fate',
    blame: null,
  });
}

export const reanimator = role(
  'reanimator',
  speaksUp({
    rank: DEFENSE_RANK.restore,
    against: () => true,
    say: (_, player) => aloud('reanimator.ask', { player }),
    hint: 'reanimator.hint',
    guide: 'reanimator.guide',
    passLabel: 'reanimator.pass',
    choice: {
      id: 'revive',
      label: 'reanimator.revive',
      icon: 'heart-pulse',
      once: USE,
      act: each(bringBack),
    },
  }),
  innate(
    onOwnDeath((actor) => {
      if (hasSpent(actor, USE)) joinTeam(actor, 'village');
    }),
  ),
);
