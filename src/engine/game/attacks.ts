import { TEAM_NAMES } from '../../data/catalog';
import type { Attack, Cause, Telling } from './facts';
import { listeners, signalSeat, thwartsOf } from './listeners';
import { theRole, who } from './phrases';
import type { Table, Turn } from './powers';
import { isAlive, roleAt, seatAt } from './seats';
import { holderKey } from './state';
import { isNight, now } from './time';

/** The order in which things that could save a player are tried. */
export const DEFENSE_RANK = {
  overrule: 0,
  guard: 1,
  rescue: 2,
  immunity: 3,
  shield: 4,
  exchange: 5,
  transform: 6,
  volunteer: 7,
  // From here on they can cheat fate too.
  substitute: 8,
  restore: 9,
} as const;

export function queueAttack(table: Table, details: Omit<Attack, 'id' | 'asked'>): void {
  const attack = { ...details, id: table.state.count, asked: [] };
  table.record({ kind: 'attacked', attack, text: attack.text, roleId: attack.roleId });
}

/** Puts the role's question to the moderator. */
export function ask({ table, self, role }: Turn, subject: number, attackId: number | null = null): void {
  table.record({
    kind: 'asked',
    task: { id: table.state.count, seat: self, roleId: role.id, subject, attackId },
  });
}

export function attacksOn(table: Table, seat: number): Attack[] {
  return table.state.attacks.filter((attack) => attack.target === seat);
}

export function stopAttack({ table, role }: Turn, attack: Attack, why: string): void {
  const safe = attacksOn(table, attack.target).length === 1;
  table.record({
    kind: 'settled',
    id: attack.id,
    roleId: role.id,
    text: `${attack.text} ${why}`,
    aside: true,
    ...(safe && { outcome: `${who(attack.target)} lives.` }),
    ...(attack.kind === 'vote' && { say: `${who(attack.target)} stays in the game.` }),
  });
}

/** What the house rule lets the table hear of a card that is out. */
export function revelation(table: Table, seat: number): string[] {
  const { death, team } = seatAt(table, seat);
  const side = death?.team ?? team;
  const allegiance = side === 'neutral' ? 'played alone' : `sided with the ${TEAM_NAMES[side].toLowerCase()}`;
  return {
    role: [`${who(seat)} was ${theRole(roleAt(table, seat))}.`],
    team: [`${who(seat)} ${allegiance}.`],
    none: [],
  }[table.setup.rules.reveal];
}

interface Departure extends Telling {
  life: 'dead' | 'left';
  quietly: boolean;
}

/** Takes a player out, past all defenses. A death at night is announced with the rest, at dawn. */
export function takeOut(
  table: Table,
  seat: number,
  { kind, by, roleId, blame }: Cause,
  how: Departure,
): void {
  const death = {
    kind,
    by,
    roleId,
    blame,
    tick: now(table),
    stage: table.state.stage,
    team: seatAt(table, seat).team,
  };
  const headline = `${who(seat)} ${how.life === 'left' ? 'has gone home' : 'is out of the game'}.`;
  const say = [headline, ...revelation(table, seat)].join(' ');
  table.record({
    kind: 'died',
    seat,
    death,
    ...((how.life === 'left' || !isNight(table)) && { say }),
    ...how,
  });
}

function resolve(table: Table, attack: Attack): void {
  const { id, target, text, roleId } = attack;
  const [defender] = listeners(table, 'defense')
    .filter(
      ({ hook, turn, power }) =>
        (attack.kind !== 'fate' || hook.rank >= DEFENSE_RANK.substitute) &&
        !attack.asked.includes(holderKey(turn.role.id, turn.self)) &&
        hook.applies(turn, attack) &&
        (!power || power.innate || thwartsOf(turn).length === 0),
    )
    .sort((a, b) => a.hook.rank - b.hook.rank);
  if (defender?.hook.stop)
    return stopAttack(defender.turn, attack, defender.hook.stop(defender.turn, attack));
  if (defender) return ask(defender.turn, target, id);
  const open = attack.kind === 'vote';
  table.record({ kind: 'settled', id });
  takeOut(table, target, attack, {
    life: 'dead',
    quietly: false,
    text,
    roleId,
    outcome: `${who(target)} dies.`,
    open,
    aside: !open,
  });
}

/**
 * Lands the waiting attacks together, then runs what each death sets off, until nothing is left.
 * False when it had to stop for a defender's answer.
 */
export function settleAttacks(table: Table): boolean {
  for (;;) {
    const { attacks, tasks, fallen, stage } = table.state;
    const attack = attacks.find(({ night }) => !night || stage !== 'calls');
    const [seat] = fallen;
    if (attack && !isAlive(table, attack.target)) {
      table.record({
        kind: 'settled',
        id: attack.id,
        ...(attack.night && { text: attack.text, roleId: attack.roleId, aside: true }),
      });
    } else if (attack) {
      if (tasks.some((task) => task.attackId === attack.id)) return false;
      resolve(table, attack);
    } else if (seat !== undefined) {
      signalSeat(table, 'death', seat);
      table.record({ kind: 'mourned', seat });
    } else {
      return true;
    }
  }
}
