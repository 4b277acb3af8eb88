import { DEFENSE_RANK } from '../game/attacks';
import type { RoleContext } from '../game/context';
import { whyAway } from '../game/players';
import type { PlayerId } from '../game/record';
import { areEyesClosed } from '../game/time';
import { each, strike } from '../mechanisms/attack';
import { innate, role } from '../mechanisms/calls';
import { become, cardHeldBy } from '../mechanisms/convert';
import { canStepIn, reprieve } from '../mechanisms/intervene';
import { aloud, privately } from '../messages/message';

const USE = 'graveRobber.escape';

function rob(actor: RoleContext, target: PlayerId): void {
  reprieve(actor, actor.self, privately('log.graveRobber.escaped', { target }));
  strike(actor, target, 'log.graveRobber.robbed', 'fate');
  become(actor, cardHeldBy(actor.game, target));
}

export const graveRobber = role(
  'grave-robber',
  innate({
    inherits: true,
    defense: {
      rank: DEFENSE_RANK.substitute,
      applies: (actor, { target }) => target === actor.self && canStepIn(actor, USE),
    },
    question: {
      say: ({ game, self }) => (areEyesClosed(game) ? null : aloud('graveRobber.ask', { actor: self })),
      hint: 'graveRobber.hint',
      guide: 'graveRobber.guide',
      passLabel: 'button.noChoice',
      choices: [
        {
          id: 'rob',
          label: 'choice.rob',
          once: USE,
          targets: { bar: ({ game }, player) => whyAway(game, player) },
          act: each(rob),
        },
      ],
    },
  }),
);
