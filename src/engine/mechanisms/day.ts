import { named, type RoleContext } from '../game/context';
import { knowsOwnCard } from '../game/marking';
import { isAway, voters } from '../game/players';
import type { Choice, MarkRule, Occasion, Power } from '../game/powers';
import { offerOf } from '../game/prompts/offers';
import { comingDay, now } from '../game/time';
import { leaderOf } from '../game/weighing';
import { silenced, swayed } from '../marks/day';
import { privately, type KeyWith } from '../messages/message';
import { kills } from './attack';
import { everyNight } from './calls';
import { tell } from './learn';
import { marks } from './mark';
import { onlyNeighbors } from './seating';

export const silences: Choice = {
  ...marks(silenced, 'log.silenced', { self: true, until: comingDay }),
  id: 'silence',
  label: 'choice.silence',
  icon: 'volume-off',
};

export function exposes(rule: MarkRule): Power {
  return everyNight({
    say: 'exposer.call',
    signs: ['signs.once'],
    hint: 'hint.pickOrPass',
    choice: marks(rule, 'log.exposer.chose', { self: true, once: 'exposer.exposure', until: now }),
  });
}

const marksSwayed = marks(swayed, 'log.swayed', { until: comingDay });

export const swaysVote: Choice = {
  ...marksSwayed,
  act(actor, targets) {
    marksSwayed.act(actor, targets);
    for (const target of targets) tell(actor, { kind: 'follow', leader: actor.self }, target);
  },
};

export const killsWithALook: Choice = {
  ...kills('log.caughtEye', { bar: onlyNeighbors }),
  label: 'choice.deadlyLook',
};

/** A deadly look is only seen by a moderator who is watching for it. */
export function watchedFor(dayChoice: Choice): Power {
  const isOpen = (actor: RoleContext): boolean =>
    knowsOwnCard(actor) && !isAway(actor.game, actor.self) && !offerOf(actor, dayChoice).barred;
  return { dayChoice, ...reminds('day', 'deadlyLook.reminder', isOpen) };
}

function owesVote(actor: RoleContext): boolean {
  const { game, self } = actor;
  return knowsOwnCard(actor) && voters(game).includes(self) && leaderOf(game, self) === undefined;
}

/** A duty to vote one way waits until an heir is told, and gives way to a hold on that vote. */
export function reminds(
  on: Occasion,
  reminder: KeyWith<'actor' | 'role'>,
  when?: (actor: RoleContext) => boolean,
): Power {
  return {
    reminder(actor, occasion) {
      const due = occasion === on && when?.(actor) !== false && (on !== 'vote' || owesVote(actor));
      return due ? privately(reminder, named(actor)) : null;
    },
  };
}

export function clockBeatTheVote({ game }: RoleContext): boolean {
  return game.state.today.verdictsAtZero === 0;
}
