import { marksOf } from '../game/marking';
import { actor, theRole, who, whoAll } from '../game/phrases';
import type { MarkRule, MarkTurn } from '../game/powers';
import { isAlive, living, seatAt } from '../game/seats';
import { AMEND_ORDER, leftOut, WIN_RANK } from '../game/winning';
import { attack } from '../mechanisms/attack';
import { shareTeam } from '../mechanisms/inspect';

/** A linked death goes through any protection, and is blamed on whoever caused the first. */
function follow(turn: MarkTurn, dead: number, follower: number, story: string): void {
  const blame = seatAt(turn.table, dead).death?.blame;
  if (isAlive(turn.table, follower))
    attack(turn, follower, `${who(follower)} ${story} ${who(dead)}.`, 'fate', blame);
}

/** The players who were marked together with this mark's bearer, the bearer included. */
function circle({ table, mark }: MarkTurn): number[] {
  return marksOf(table, mark)
    .filter(({ value }) => value === mark.value)
    .map(({ seat }) => seat);
}

function diesWithCircle(story: string): (turn: MarkTurn, dead: number) => void {
  return (turn, dead) => {
    if (circle(turn).includes(dead)) follow(turn, dead, turn.mark.seat, story);
  };
}

function isMixedPair(turn: MarkTurn): boolean {
  const pair = circle(turn).map((seat) => seatAt(turn.table, seat));
  // A lover who outlives the other, by the moderator's word, goes back to their own team.
  const parted = new Set(pair.map(({ life }) => life === 'alive')).size > 1;
  return !parted && !shareTeam(pair);
}

export const lover: MarkRule = {
  kind: 'lover',
  badge: {
    label: 'Lover',
    icon: 'heart',
    explain: (turn) => `${whoAll(circle(turn))} are lovers: if one dies, so does the other.`,
  },
  death: diesWithCircle('could not live without'),
  claim(turn) {
    const seats = circle(turn);
    const lastTwo = living(turn.table).length === 2 && seats.every((seat) => isAlive(turn.table, seat));
    if (!lastTwo || !isMixedPair(turn)) return null;
    const reason = `${whoAll(seats)} are the last two alive.`;
    return {
      winner: 'lovers',
      roleId: turn.role.id,
      title: 'The lovers win',
      reason,
      seats,
      rank: WIN_RANK.lovers,
    };
  },
  amend: {
    order: AMEND_ORDER.leave,
    ending: (turn, claims) =>
      claims.map((claim) =>
        claim.rank >= WIN_RANK.lastStand && isMixedPair(turn) ? leftOut(claim, turn.mark.seat) : claim,
      ),
  },
};

export const bound: MarkRule = {
  kind: 'bound',
  badge: {
    label: 'Bound',
    icon: 'link-variant',
    explain: (turn) => `${whoAll(circle(turn))} are bound by ${theRole(turn.role)}: one death takes all.`,
  },
  death: diesWithCircle('was bound to'),
};

/** The maker dies with the bearer. */
export const companion: MarkRule = {
  kind: 'companion',
  badge: { label: 'Companion', explain: (turn) => `${actor(turn)} dies if ${who(turn.mark.seat)} does.` },
  death(turn, dead) {
    const stillHeld = seatAt(turn.table, turn.self).roleId === turn.role.id;
    if (dead === turn.mark.seat && stillHeld) follow(turn, dead, turn.self, 'lost their companion,');
  },
};

/** The bearer dies with the maker. */
export const tethered: MarkRule = {
  kind: 'tethered',
  badge: { label: 'Tethered', explain: (turn) => `${who(turn.mark.seat)} dies if ${actor(turn)} does.` },
  death(turn, dead) {
    if (dead === turn.self) follow(turn, dead, turn.mark.seat, 'was dragged down by');
  },
};

export const chosen: MarkRule = {
  kind: 'chosen',
  badge: {
    label: 'Chosen',
    explain: (turn) => `${actor(turn)} is waiting for ${who(turn.mark.seat)} to die.`,
  },
};
