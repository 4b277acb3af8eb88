import type { Mark } from '../game/facts';
import { addMark, marksOf } from '../game/marking';
import { actor, who, whoAll } from '../game/phrases';
import type { Bar, Choice, MarkRule, Table, Targets, Turn } from '../game/powers';
import { pledged } from '../marks/claims';

interface MarkingRules extends Targets {
  once?: string;
  /** The last tick in which the mark holds; for good when left out. */
  until?(table: Table, turn: Turn): number;
}

/** Marks made together share a value, which is how a link knows its members. */
export function markAll(
  turn: Turn,
  rule: MarkRule,
  seats: readonly number[],
  verb: string,
  until?: number,
): void {
  const value = turn.table.state.count;
  const text = `${actor(turn)} ${verb} ${whoAll(seats)}.`;
  seats.forEach((seat, index) => addMark(turn, rule, seat, { value, until, ...(index === 0 && { text }) }));
}

export function marks(rule: MarkRule, verb: string, { once, until, ...targets }: MarkingRules = {}): Choice {
  return {
    id: rule.kind,
    label: 'Pick',
    once,
    targets,
    act: (turn, seats) => markAll(turn, rule, seats, verb, until?.(turn.table, turn)),
  };
}

export function bearers(table: Table, rule: MarkRule): number[] {
  return marksOf(table, rule).map((mark) => mark.seat);
}

export function notYet(rule: MarkRule): Bar {
  return ({ table }, seat) =>
    bearers(table, rule).includes(seat) ? `${who(seat)} has been picked already.` : null;
}

/** The side or direction that this role picked on the first night; it binds an heir too. */
export function pledgeOf({ table, role }: Turn): Mark['value'] {
  return marksOf(table, pledged).find((mark) => mark.roleId === role.id)?.value ?? null;
}
