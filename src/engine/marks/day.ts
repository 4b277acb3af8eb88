// Marks that shape a day.
import { DEFENSE_RANK } from '../game/attacks';
import { isDue } from '../game/marking';
import { actor, theRole, who } from '../game/phrases';
import type { MarkRule, MarkTurn } from '../game/powers';
import { isAlive, roleAt, seatAt } from '../game/seats';
import { isNight, now } from '../game/time';

const SHORT_DAY_MS = 60_000;

/** A mark that the whole table is told of. */
function announced(kind: string, label: string, icon: string, words: string): MarkRule {
  const explain = ({ mark }: MarkTurn): string => `${who(mark.seat)} ${words}`;
  return {
    kind,
    voteless: true,
    badge: { label, icon, open: true, explain },
    notice: (turn) =>
      isAlive(turn.table, turn.mark.seat) && turn.mark.made >= now(turn.table) - 1 ? explain(turn) : null,
  };
}

export const silenced = announced(
  'silenced',
  'Silenced',
  'volume-off',
  'may not speak, accuse or vote today.',
);

export const banished: MarkRule = {
  ...announced('banished', 'Away', 'walk', 'is away today, and can’t speak, vote or be accused.'),
  absent: true,
  defense: {
    rank: DEFENSE_RANK.immunity,
    applies: ({ table, mark }, { target }) => target === mark.seat && !isNight(table),
    stop: ({ mark }) => `${who(mark.seat)} is away, and out of reach.`,
  },
};

export const mindless = announced('mindless', 'No vote', 'brain', 'has no vote for the rest of the game.');

function exposure({ table, mark }: MarkTurn): string | null {
  return `${who(mark.seat)} is exposed as ${theRole(roleAt(table, mark.seat))}.`;
}

export const exposed: MarkRule = {
  kind: 'exposed',
  badge: {
    label: 'Exposed',
    explain: (turn) => `${actor(turn)} picked ${who(turn.mark.seat)} to be exposed at dawn.`,
  },
  notice: exposure,
};

export const halfExposed: MarkRule = {
  ...exposed,
  kind: 'half-exposed',
  notice: (turn) => (seatAt(turn.table, turn.mark.seat).wolf ? null : exposure(turn)),
};

function swayRule(turn: MarkTurn): string {
  return `${who(turn.mark.seat)} must vote as ${actor(turn)} does.`;
}

export const swayed: MarkRule = {
  kind: 'swayed',
  badge: { label: 'Swayed', explain: swayRule },
  reminder: (turn, occasion) =>
    occasion === 'vote' && isAlive(turn.table, turn.self) && isAlive(turn.table, turn.mark.seat)
      ? swayRule(turn)
      : null,
  ballot: {
    watch: ({ self, mark }) => [self, mark.seat],
    recount({ self, mark }, raised) {
      const moved = Number(raised.includes(self)) - Number(raised.includes(mark.seat));
      return { votesFor: moved, votesAgainst: -moved };
    },
  },
};

export const stirred: MarkRule = {
  kind: 'stirred',
  eliminations: (_, eliminations) => Math.max(eliminations, 2),
  reminder: ({ table }, occasion) =>
    occasion === 'day' && table.state.today.eliminations === 0
      ? 'Today has two eliminations. Say so only after the first.'
      : null,
};

function isAvenging(turn: MarkTurn): boolean {
  const { table } = turn;
  const avenged = table.state.seats.some(
    ({ death }) => death?.kind === 'vote' && death.tick === now(table) && death.team === 'werewolf',
  );
  return isDue(turn) && !avenged;
}

export const mourned: MarkRule = {
  kind: 'mourned',
  eliminations: (turn, eliminations) =>
    Math.max(eliminations, isAvenging(turn) ? turn.table.state.today.eliminations + 1 : 0),
  notice: (turn) =>
    isAvenging(turn) ? 'Today the voting goes on until someone on the werewolves’ side is out.' : null,
};

export const shortened: MarkRule = {
  kind: 'shortened',
  clockLimitMs: (turn, limit) =>
    turn.mark.made < now(turn.table) || seatAt(turn.table, turn.self).death?.stage === 'morning'
      ? SHORT_DAY_MS
      : limit,
};
