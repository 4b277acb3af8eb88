import { attack, DEFENSE_RANK } from '../game/attacks';
import { named, type RoleContext } from '../game/context';
import type { PlayerId } from '../game/record';
import { each } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { reprieve, speaksUp } from '../mechanisms/intervene';
import { privately } from '../messages/message';

function volunteer(actor: RoleContext, target: PlayerId): void {
  const { self } = actor;
  reprieve(actor, target, privately('log.martyr.steppedForward', named(actor)));
  attack(actor, self, privately('log.martyr.died', { actor: self, target }), {
    kind: 'fate',
    blame: 'village',
  });
}

export const martyr = role(
  'martyr',
  speaksUp({
    rank: DEFENSE_RANK.volunteer,
    against: ({ kind }) => kind === 'vote',
    hint: 'martyr.hint',
    guide: 'martyr.guide',
    passLabel: 'martyr.pass',
    choice: {
      id: 'volunteer',
      label: 'martyr.volunteer',
      icon: 'hand-heart',
      once: 'martyr.sacrifice',
      act: each(volunteer),
    },
  }),
);
