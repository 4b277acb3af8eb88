import type { Mark } from './facts';
import { theRole, who } from './phrases';
import type { MarkRule, MarkTurn, Table, Turn } from './powers';
import { isAlive } from './seats';
import { now } from './time';

interface MarkDetails extends Partial<Pick<Mark, 'until' | 'value'>> {
  /** For the log. */
  text?: string;
}

export function addMark(
  { table, self, role }: Turn,
  rule: MarkRule,
  seat: number,
  details: MarkDetails = {},
): void {
  const { until = null, value = null, text } = details;
  const mark = {
    id: table.state.count,
    kind: rule.kind,
    seat,
    by: self,
    roleId: role.id,
    made: now(table),
    until,
    posthumous: !isAlive(table, self),
    value,
  };
  table.record({ kind: 'marked', mark, ...(text && { text, roleId: role.id }) });
}

export function removeMarks(table: Table, test: (mark: Mark) => boolean): void {
  const ids = table.state.marks.filter(test).map((mark) => mark.id);
  if (ids.length > 0) table.record({ kind: 'unmarked', ids });
}

export function dropMark({ table, mark }: MarkTurn): void {
  removeMarks(table, ({ id }) => id === mark.id);
}

export function marksOf(table: Table, rule: MarkRule): Mark[] {
  return table.state.marks.filter((mark) => mark.kind === rule.kind);
}

/** The marks of this kind that this player made in this role; an heir starts with none. */
export function ownMarks({ table, self, role }: Turn, rule: MarkRule): Mark[] {
  return marksOf(table, rule).filter((mark) => mark.by === self && mark.roleId === role.id);
}

/** Whether a mark set for a later night or day has reached it. */
export function isDue({ table, mark }: MarkTurn): boolean {
  return mark.until === now(table);
}

/** A once-a-game use, named by its value. */
export const spent: MarkRule = {
  kind: 'spent',
  badge: {
    label: 'Spent',
    icon: 'flash-off',
    explain: ({ self, role, mark }) => `${who(self)} has used ${theRole(role)}’s ${String(mark.value)}.`,
  },
};

export function hasSpent(turn: Turn, use: string): boolean {
  return ownMarks(turn, spent).some((mark) => mark.value === use);
}

/** Something to show a player in secret at the next nightfall, held in its value. */
export const untold: MarkRule = { kind: 'untold' };
