import { roleOf, type RoleIndex } from '../../data/catalog';
import type { Role } from '../../data/types';
import { remembered } from '../memo';
import { holdings, type Holding } from './listeners';
import { bareName } from './phrases';
import type { Call, Rulebook, Table } from './powers';
import type { HouseRules } from './record';
import { seatAt } from './seats';
import { now } from './time';

/** One call in the wake order. */
export interface Step {
  key: string;
  role: Role;
  title: string;
  call: Call;
}

/** The calls that these roles bring, in wake order. */
export function scriptFor(
  cast: readonly Role[],
  roles: RoleIndex,
  rulebook: Rulebook,
  rules: HouseRules,
): Step[] {
  const steps = new Map<string, Step>();
  // Ties go by id: the order of the cast can follow the seats, which the table must not hear.
  for (const holder of [...cast].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    rulebook.powersOf(holder).forEach(({ call }, index) => {
      if (!call || call.under?.(rules) === false) return;
      const role = call.sharedAs ? roleOf(roles, call.sharedAs) : holder;
      const key = call.sharedAs ?? `${role.id}.${index}`;
      steps.set(key, { key, role, title: call.title ?? bareName(role), call });
    });
  }
  return [...steps.values()].sort((a, b) => Number(a.role.nightOrder) - Number(b.role.nightOrder));
}

export function holdersOf(table: Table, { call, role }: Step): Holding[] {
  return holdings(table, 'call').filter(
    (held) => held.power.call === call && (call.sharedAs || held.role === role),
  );
}

/** The holders who answer this call tonight. */
export function wakersOf(table: Table, step: Step): number[] {
  return holdersOf(table, step)
    .filter(({ active, power, self, role }) => active && power.wakes?.({ table, self, role }) !== false)
    .map(({ self }) => self);
}

function isKnownDead(table: Table, step: Step): boolean {
  const holders = holdersOf(table, step);
  const shown = ({ self }: Holding): boolean => (seatAt(table, self).death?.tick ?? Infinity) < now(table);
  return (
    table.setup.rules.reveal === 'role' &&
    holders.length > 0 &&
    holders.every(shown) &&
    wakersOf(table, step).length === 0
  );
}

const scripts = new WeakMap<readonly string[], Step[]>();

/** Tonight's calls. They depend only on what the table knows. */
export function tonightsSteps(table: Table): Step[] {
  const { state, roles, rulebook, setup } = table;
  const script = remembered(scripts, state.cast, () =>
    scriptFor(
      state.cast.map((id) => roleOf(roles, id)),
      roles,
      rulebook,
      setup.rules,
    ),
  );
  return script.filter(
    (step) =>
      step.call.nights?.includes(state.round) !== false &&
      (setup.rules.callDeadRoles || !isKnownDead(table, step)),
  );
}

export function stepsLeft(table: Table, steps = tonightsSteps(table)): Step[] {
  const answered = new Set(table.state.steps);
  return steps.filter((step) => !answered.has(step.key));
}

/** Whether this player has been woken tonight, or is still to be. */
export function wakesTonight(table: Table, seat: number): boolean {
  return (
    table.state.woken.includes(seat) || stepsLeft(table).some((step) => wakersOf(table, step).includes(seat))
  );
}
