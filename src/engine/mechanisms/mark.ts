import { named, type GameSnapshot, type RoleContext } from '../game/context';
import type { Mark } from '../game/facts';
import { addMark, bearers, marksOf } from '../game/marking';
import type { Bar, Choice, MarkRule, Targets, Use } from '../game/powers';
import type { PlayerId } from '../game/record';
import { pledged } from '../marks/claims';
import { privately, type KeyWith, type LogKey } from '../messages/message';

/** "Ann, Cupid, made Bo and Cy fall in love." */
type MarkingKey = KeyWith<'actor' | 'role' | 'targets', LogKey>;

interface MarkingRules extends Targets {
  once?: Use;
  /** The last tick in which the mark holds; for good when left out. */
  until?(game: GameSnapshot, actor: RoleContext): number;
}

/** Marks made together share a value, which is how a link knows its members. */
export function markAll(
  actor: RoleContext,
  rule: MarkRule,
  targets: readonly PlayerId[],
  deedKey: MarkingKey,
  until?: number,
): void {
  const value = actor.game.state.count;
  const deed = privately(deedKey, { ...named(actor), targets });
  targets.forEach((target, index) =>
    addMark(actor, rule, target, { value, until, deed: index === 0 ? deed : null }),
  );
}

export function marks(
  rule: MarkRule,
  deed: MarkingKey,
  { once, until, ...targets }: MarkingRules = {},
): Choice {
  return {
    id: rule.kind,
    label: 'choice.pick',
    leaves: rule,
    once,
    targets,
    act: (actor, picked) => markAll(actor, rule, picked, deed, until?.(actor.game, actor)),
  };
}

export function notYet(rule: MarkRule): Bar {
  return ({ game }, player) =>
    bearers(game, rule).includes(player) ? privately('barred.pickedAlready', { player }) : null;
}

/** The side or direction that this role picked on the first night; it binds an heir too. */
export function pledgeOf({ game, role }: RoleContext): Mark['value'] {
  return marksOf(game, pledged).find(({ cause }) => cause.roleId === role.id)?.value ?? null;
}
