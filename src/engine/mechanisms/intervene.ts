// Roles that are asked before something goes through.
import { attacksOn, stopAttack } from '../game/attacks';
import { roleContext, type RoleContext } from '../game/context';
import type { Attack } from '../game/facts';
import { holdings } from '../game/listeners';
import { hasSpent } from '../game/marking';
import { isAlive, isAway } from '../game/players';
import type { Choice, Power, Question, Use } from '../game/powers';
import { isKnownGone, mayHaveHeirs } from '../game/publicKnowledge';
import type { PlayerId } from '../game/record';
import { privately, type LogMessage, type Message } from '../messages/message';

type Ability = (holder: RoleContext) => boolean;

/**
 * Whether to put the role's question to this holder. When no holder is `able`, the first is asked all the
 * same, for as long as the table can't know that: a missing pause would tell it.
 */
export function isToBeAsked(actor: RoleContext, able: Ability, use?: Use): boolean {
  if (able(actor)) return true;
  const { game, self, role } = actor;
  const holders = holdings(game, 'question')
    .filter((held) => held.role === role)
    .map((held) => roleContext(game, held.self, role));
  const isRuledOut = (holder: RoleContext): boolean =>
    isKnownGone(game, holder.self) ||
    (use !== undefined && hasSpent(holder, use) && (isAlive(game, holder.self) || !mayHaveHeirs(game)));
  return holders[0]?.self === self && !holders.some(able) && !holders.every(isRuledOut);
}

/** Stops every attack that waits for this player. */
export function reprieve(actor: RoleContext, player: PlayerId, why: LogMessage): void {
  for (const attack of attacksOn(actor.game, player)) stopAttack(actor, attack, why);
}

export function canStepIn(actor: RoleContext, use: Use): boolean {
  const { game, self } = actor;
  return isAlive(game, self) && !isAway(game, self) && !hasSpent(actor, use);
}

interface Intervention extends Omit<Question, 'choices'> {
  rank: number;
  /** Only what the table can see may decide this. */
  against(attack: Attack): boolean;
  /** The holder may step in for themselves. */
  self?: boolean;
  choice: Choice & { once: Use };
}

/** Once a game, the holder may speak up before a death goes through. */
export function speaksUp({ rank, against, self = false, choice, ...question }: Intervention): Power {
  const canSave =
    (target: PlayerId | undefined): Ability =>
    (holder) =>
      canStepIn(holder, choice.once) && (self || target !== holder.self);
  function barred(holder: RoleContext): Message | null {
    const dying = holder.game.state.tasks.find(({ attackId }) => attackId !== null)?.subject;
    return canSave(dying)(holder) ? null : privately('question.helpless', { role: holder.role.id });
  }
  return {
    posthumous: true,
    defense: {
      rank,
      applies: (holder, attack) =>
        against(attack) && isToBeAsked(holder, canSave(attack.target), choice.once),
    },
    question: { ...question, choices: [{ ...choice, barred }] },
  };
}
