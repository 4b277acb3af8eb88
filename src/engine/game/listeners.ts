import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import { remembered } from '../memo';
import type { Line } from './facts';
import type { Amount, Hooks, Moment, Occasion, Power, SeatMoment, Table, Thwart, Turn } from './powers';
import type { Seat } from './state';

export interface Holding {
  self: number;
  role: Role;
  power: Power;
  /** The holder is alive, or the power works from the grave. */
  active: boolean;
}

const holdingsBySeats = new WeakMap<readonly Seat[], Map<string, Holding[]>>();

/** Every power at the table that has this part, in seat order. */
export function holdings(table: Table, part: keyof Power): readonly Holding[] {
  const { seats } = table.state;
  const byPart = remembered(holdingsBySeats, seats, () => new Map<string, Holding[]>());
  let found = byPart.get(part);
  if (!found) {
    found = findHoldings(table, part);
    byPart.set(part, found);
  }
  return found;
}

const holdingsBySeat = new WeakMap<Seat, Holding[]>();

function findHoldings({ state, roles, rulebook }: Table, part: keyof Power): Holding[] {
  const found: Holding[] = [];
  state.seats.forEach((player, self) => {
    const own = remembered(holdingsBySeat, player, () =>
      [...new Set([player.roleId, ...player.gained])].flatMap((id) => {
        const role = roleOf(roles, id);
        return rulebook
          .powersOf(role)
          .filter((power) => id === player.roleId || !power.innate)
          .map((power) => ({
            self,
            role,
            power,
            active: player.life === 'alive' || power.posthumous === true,
          }));
      }),
    );
    for (const holding of own) if (holding.power[part]) found.push(holding);
  });
  return found;
}

interface Listener<K extends keyof Hooks<Turn>> {
  hook: NonNullable<Hooks<Turn>[K]>;
  turn: Turn;
  /** Absent for a mark. */
  power?: Power;
}

/** The powers, then the marks, that have this hook. */
export function listeners<K extends keyof Hooks<Turn>>(table: Table, name: K): Listener<K>[] {
  const found: { hook: unknown; turn: Turn; power?: Power }[] = [];
  for (const { self, role, power, active } of holdings(table, name)) {
    if (active) found.push({ hook: power[name], turn: { table, self, role }, power });
  }
  for (const mark of table.state.marks) {
    const hook = table.rulebook.marks.get(mark.kind)?.[name];
    if (!hook) continue;
    const turn = { table, self: mark.by, role: roleOf(table.roles, mark.roleId), mark };
    found.push({ hook, turn });
  }
  // Each hook is paired with the kind of turn that it was written for.
  return found as Listener<K>[];
}

export function signalMoment(table: Table, moment: Moment): void {
  for (const { hook, turn } of listeners(table, moment)) hook(turn);
}

export function signalSeat(table: Table, moment: SeatMoment, seat: number): void {
  for (const { hook, turn } of listeners(table, moment)) hook(turn, seat);
}

export function amountOf(table: Table, amount: Amount, usual: number): number {
  return listeners(table, amount).reduce((soFar, { hook, turn }) => hook(turn, soFar), usual);
}

/** Whatever keeps this player's power from working tonight. */
export function thwartsOf(actor: Turn): Thwart[] {
  return listeners(actor.table, 'thwart').flatMap(({ hook, turn }) => hook(turn, actor) ?? []);
}

export function reminders(table: Table, occasion: Occasion): Line[] {
  return listeners(table, 'reminder').flatMap(({ hook, turn }) => {
    const text = hook(turn, occasion);
    return text ? { text, roleId: turn.role.id } : [];
  });
}

export function notices(table: Table): string[] {
  return [...new Set(listeners(table, 'notice').flatMap(({ hook, turn }) => hook(turn) ?? []))];
}
