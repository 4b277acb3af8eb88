import { attacksOn, DEFENSE_RANK, queueAttack } from '../game/attacks';
import type { Attack } from '../game/facts';
import { dropMark } from '../game/marking';
import { actor, theRole, who } from '../game/phrases';
import type { MarkRule, MarkTurn } from '../game/powers';
import { ownSeat } from '../game/seats';

/** Night protection has lapsed by the time that dawn's deaths set anything off. */
function coversTonight({ mark }: MarkTurn, { target, night }: Attack): boolean {
  return night && target === mark.seat;
}

export const guarded: MarkRule = {
  kind: 'protected',
  protects: true,
  badge: {
    label: 'Protected',
    icon: 'shield',
    explain: (turn) => `${actor(turn)} guards ${who(turn.mark.seat)} until dawn.`,
  },
  defense: {
    rank: DEFENSE_RANK.guard,
    applies: coversTonight,
    stop: (turn) => `${actor(turn)} stood guard.`,
  },
};

export const rescued: MarkRule = {
  kind: 'rescued',
  protects: true,
  badge: { label: 'Saved', explain: (turn) => `${actor(turn)} saves ${who(turn.mark.seat)} tonight.` },
  defense: {
    rank: DEFENSE_RANK.rescue,
    applies: coversTonight,
    stop: (turn) => `${actor(turn)} came to the rescue.`,
  },
};

export const shielded: MarkRule = {
  kind: 'shielded',
  protects: true,
  badge: { label: 'Shielded', explain: ({ mark }) => `The next attempt to kill ${who(mark.seat)} fails.` },
  defense: {
    rank: DEFENSE_RANK.shield,
    applies: ({ mark }, { target }) => target === mark.seat,
    stop(turn) {
      dropMark(turn);
      return `The shield from ${theRole(turn.role)} broke instead.`;
    },
  },
};

/** Its value is the seat that dies in the bearer's place. */
export const exchanged: MarkRule = {
  kind: 'exchanged',
  protects: true,
  badge: {
    label: 'Exchanged',
    explain: ({ mark }) => `${who(Number(mark.value))} dies tonight in place of ${who(mark.seat)}.`,
  },
  defense: {
    rank: DEFENSE_RANK.exchange,
    // A death that was already passed on once is not passed back.
    applies: (turn, attack) => coversTonight(turn, attack) && attack.roleId !== turn.role.id,
    stop(turn) {
      const { table, self, role, mark } = turn;
      const target = Number(mark.value);
      const text = `${actor(turn)} passed a death on to ${who(target)}.`;
      if (attacksOn(table, mark.seat).length === 1) {
        queueAttack(table, {
          target,
          text,
          kind: 'strike',
          night: true,
          by: self,
          roleId: role.id,
          blame: ownSeat(turn).team,
        });
      }
      return `${actor(turn)} turned it aside.`;
    },
  },
};
