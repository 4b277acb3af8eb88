import { queueAttack } from '../game/attacks';
import type { AttackKind, Cause } from '../game/facts';
import { actor, who } from '../game/phrases';
import type { Choice, Table, Targets, Turn } from '../game/powers';
import { ownSeat } from '../game/seats';

/** An attack made during the night's calls waits for dawn; any other lands at once. */
export function attack(
  turn: Turn,
  target: number,
  text: string,
  kind: AttackKind = 'strike',
  blame?: Cause['blame'],
): void {
  const { table, self, role } = turn;
  const side = isWolfAttack({ kind }) ? 'werewolf' : ownSeat(turn).team;
  const night = table.state.stage === 'calls' && table.state.fallen.length === 0;
  queueAttack(table, {
    target,
    kind,
    text,
    night,
    by: self,
    roleId: role.id,
    blame: blame === undefined ? side : blame,
  });
}

/** "Ann, the Hunter, shot Bo." */
export function strike(turn: Turn, target: number, verb: string, kind?: AttackKind): void {
  attack(turn, target, `${actor(turn)} ${verb} ${who(target)}.`, kind);
}

export function isWolfAttack({ kind }: Pick<Cause, 'kind'>): boolean {
  return kind === 'pack' || kind === 'wolf';
}

/** Everyone attacked so far tonight, in seat order. */
export function underAttack(table: Table): number[] {
  return [...new Set(table.state.attacks.map(({ target }) => target))].sort((a, b) => a - b);
}

/** An effect on one seat, as an effect on each that was picked. */
export function each(effect: (turn: Turn, seat: number) => void): Choice['act'] {
  return (turn, seats) => seats.forEach((seat) => effect(turn, seat));
}

interface KillRules extends Targets {
  once?: string;
  kind?: AttackKind;
  /** Whom it can kill. Anyone else can be picked, and is unharmed. */
  only?(turn: Turn, seat: number): boolean;
  /** A pick that it can't kill costs the attacker's own life. */
  backfires?: boolean;
}

export function kills(verb: string, { once, kind, only, backfires, ...targets }: KillRules = {}): Choice {
  const act = each((turn, seat) => {
    if (only?.(turn, seat) !== false) return strike(turn, seat, verb, kind);
    if (backfires) return attack(turn, turn.self, `${actor(turn)} was wrong about ${who(seat)}.`);
    const text = `${actor(turn)} picked ${who(seat)}, to no effect.`;
    turn.table.record({ kind: 'remark', seat, text, roleId: turn.role.id, aside: true });
  });
  return { id: 'kill', label: 'Kill', icon: 'skull', lethal: true, once, targets, act };
}
