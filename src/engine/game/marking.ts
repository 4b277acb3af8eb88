import { privately, type KeyWith, type LogMessage, type Message } from '../messages/message';
import {
  causeOf,
  isOwn,
  named,
  type GameContext,
  type GameSnapshot,
  type MarkContext,
  type RoleContext,
} from './context';
import type { Mark } from './facts';
import type { MarkRule, Use } from './powers';
import type { PlayerId } from './record';
import { now } from './time';

interface MarkDetails extends Partial<Pick<Mark, 'until' | 'value'>> {
  /** For the log. */
  deed?: LogMessage | null;
}

export function addMark(
  actor: RoleContext,
  rule: MarkRule,
  bearer: PlayerId,
  details: MarkDetails = {},
): void {
  const { game } = actor;
  const { until = null, value = null, deed = null } = details;
  const mark = {
    id: game.state.count,
    kind: rule.kind,
    bearer,
    cause: causeOf(actor),
    made: now(game),
    until,
    value,
  };
  game.record({ kind: 'marked', mark, deed });
}

export function removeMarks(game: GameContext, test: (mark: Mark) => boolean): void {
  const ids = game.state.marks.filter(test).map((mark) => mark.id);
  if (ids.length > 0) game.record({ kind: 'unmarked', ids });
}

export function dropMark({ game, mark }: MarkContext): void {
  removeMarks(game, ({ id }) => id === mark.id);
}

export function marksOf(game: GameSnapshot, { kind }: { kind: string }): Mark[] {
  return game.state.marks.filter((mark) => mark.kind === kind);
}

/** In the order in which they were marked. */
export function bearers(game: GameSnapshot, rule: MarkRule): PlayerId[] {
  return marksOf(game, rule).map((mark) => mark.bearer);
}

/** The marks of this kind that this player made in this role; an heir starts with none. */
export function ownMarks(actor: RoleContext, rule: MarkRule): Mark[] {
  return marksOf(actor.game, rule).filter((mark) => isOwn(actor, mark.cause));
}

/** Whether a mark set for a later night or day has reached it. */
export function isDue({ game, mark }: MarkContext): boolean {
  return mark.until === now(game);
}

/** A once-a-game use, named by its value. */
export const spent: MarkRule = {
  kind: 'spent',
  needsCard: true,
  value: 'use',
  badge: {
    label: 'mark.spent',
    icon: 'flash-off',
    explain: (maker) => privately(`${maker.mark.value as Use}.used`, named(maker)),
  },
};

export function spend(actor: RoleContext, use: Use): void {
  addMark(actor, spent, actor.self, { value: use });
}

export function hasSpent(actor: RoleContext, use: Use): boolean {
  return ownMarks(actor, spent).some((mark) => mark.value === use);
}

/** The bearer is to be shown a change at the next nightfall. Its value is the kind of `Conversion`. */
export const pendingRoleNotice: MarkRule = {
  kind: 'pending-role-notice',
  needsCard: true,
  value: ['card', 'wolf', 'team', 'abilities'],
};

/** False, by day, for an heir who has yet to be shown the new card. */
export function knowsOwnCard({ game, self }: RoleContext): boolean {
  return !bearers(game, pendingRoleNotice).includes(self);
}

/** An explanation that names who made the mark, in which role, and who bears it. */
export function makerAndBearer(key: KeyWith<'actor' | 'role' | 'player'>): (maker: MarkContext) => Message {
  return (maker) => privately(key, { ...named(maker), player: maker.mark.bearer });
}
