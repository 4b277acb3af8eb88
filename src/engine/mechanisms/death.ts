import { WEREWOLF_ID } from '../../data/catalog';
import type { Team } from '../../data/types';
import { ask } from '../game/attacks';
import type { Death } from '../game/facts';
import { addMark } from '../game/marking';
import { actor, who } from '../game/phrases';
import type { Bar, Choice, MarkRule, Moment, Power, Table, Turn } from '../game/powers';
import { neighbors, ownSeat, seatAt } from '../game/seats';
import { nextNight } from '../game/time';
import { sickened } from '../marks/pack';
import { attack, isWolfAttack, strike } from './attack';
import { everyNight, TAP_PICK } from './calls';

export function onOwnDeath(effect: (turn: Turn, death: Death) => void): Power {
  return {
    posthumous: true,
    death(turn, seat) {
      const { death } = ownSeat(turn);
      if (seat === turn.self && death) effect(turn, death);
    },
  };
}

/** A death that changes the game for a while, or for good. */
export function leavesBehind(mark: MarkRule, text: string, until?: (table: Table) => number): Power {
  return onOwnDeath((turn) => {
    addMark(turn, mark, turn.self, { until: until?.(turn.table) });
    explain(turn, `${actor(turn)} is gone. ${text}`);
  });
}

export function explain({ table, self, role }: Turn, text: string): void {
  table.record({ kind: 'remark', seat: self, roleId: role.id, text, aside: true });
}

/** A choice made in the open, on dying. */
export function lastAct(
  words: string,
  choices: Choice[],
  hint = 'chooses now. Tap the player they point to.',
): Power {
  const sayTo = (name: string): string => `Silence, please. ${name}, ${words}`;
  return {
    ...onOwnDeath((turn) => ask(turn, turn.self)),
    question: {
      say: ({ self }) => sayTo(who(self)),
      sayTo,
      hint,
      choices,
      passLabel: 'No choice',
    },
  };
}

export const explodes = onOwnDeath((turn) => {
  for (const seat of neighbors(turn.table, turn.self)) strike(turn, seat, 'blew up beside');
});

export const sickensWolves = onOwnDeath((turn, death) => {
  if (!isWolfAttack(death)) return;
  addMark(turn, sickened, turn.self, {
    until: nextNight(turn.table),
    value: death.kind === 'pack' ? WEREWOLF_ID : death.roleId,
  });
  explain(turn, `${actor(turn)} made the wolves sick. They lose their next kill.`);
});

/** The team that stands against the one responsible for a death. */
export function opposedTo(blame: Team | null): Team | null {
  if (blame === 'village') return 'werewolf';
  return blame === 'werewolf' ? 'village' : null;
}

export const onlyCulprits: Bar = (turn, seat) => {
  const blame = ownSeat(turn).death?.blame ?? null;
  return opposedTo(blame) && seatAt(turn.table, seat).team === blame
    ? null
    : `${who(seat)} is not on the team responsible. Have them pick again.`;
};

/** A nightly call that is answered only from the grave, once a team is to blame. */
export function haunts(say: string, choice: Choice): Power {
  const idle = (turn: Turn): string | null => {
    const { life, team } = ownSeat(turn);
    if (life === 'alive') return 'She has no power while she lives.';
    return team === 'neutral' ? 'Neither team killed her, so she rests.' : null;
  };
  const wakes = (turn: Turn): boolean => ownSeat(turn).life !== 'left';
  return { ...everyNight({ say, hint: TAP_PICK, idle, choice }), wakes, posthumous: true, innate: true };
}

export function diesOnSchedule(moment: Moment, story: string, due: (turn: Turn) => boolean): Power {
  const die = (turn: Turn): void => {
    if (due(turn)) attack(turn, turn.self, `${actor(turn)} ${story}`, 'fate', null);
  };
  return { innate: true, [moment]: die };
}
