import { theRole, who } from '../game/phrases';
import type { Claim, MarkRule, Power, Turn } from '../game/powers';
import { living } from '../game/seats';
import { AMEND_ORDER, WIN_RANK } from '../game/winning';
import { capitalized } from '../wording';
import { bearers } from './mark';

/** `feat` follows the player's name: "outlived everyone." */
export function soloClaim({ self, role }: Turn, feat: string, rank: number = WIN_RANK.solo): Claim {
  return {
    winner: 'solo',
    roleId: role.id,
    title: `${capitalized(theRole(role))} wins`,
    reason: `${who(self)} ${feat}`,
    seats: [self],
    rank,
  };
}

export function winsAlone(feat: string, when: (turn: Turn) => boolean, rank?: number): Power {
  return { innate: true, claim: (turn) => (when(turn) ? soloClaim(turn, feat, rank) : null) };
}

/** A win that lets play go on. */
export function banksWin(feat: string, when: (turn: Turn) => boolean): Power {
  return winsAlone(feat, when, WIN_RANK.banked);
}

export const winsAsSoleSurvivor: Power = {
  ...winsAlone('outlived everyone.', ({ table }) => living(table).length === 1),
  veto: () => true,
};

export const winsAmongLastThree = banksWin(
  'is among the last three alive.',
  ({ table }) => living(table).length <= 3,
);

export function winsByClaimingAll(rule: MarkRule, feat: string): Power {
  return winsAlone(feat, ({ table, self }) => {
    const claimed = bearers(table, rule);
    const others = living(table, (_, seat) => seat !== self);
    return others.length > 0 && others.every((seat) => claimed.includes(seat));
  });
}

export function amendsEnding(order: number, ending: (turn: Turn, claims: Claim[]) => Claim[]): Power {
  return { innate: true, amend: { order, ending } };
}

/** Wins beside whoever ends the game, unless that winner leaves room for nobody. */
export function winsAlongside(feat: string, when: (turn: Turn, claim: Claim) => boolean): Power {
  return amendsEnding(AMEND_ORDER.join, (turn, claims) =>
    claims.some((claim) => claim.rank !== WIN_RANK.deathWish && when(turn, claim))
      ? [...claims, soloClaim(turn, feat)]
      : claims,
  );
}

export const winsBySurviving = winsAlongside(
  'lived to see the end.',
  ({ table, self }) => !table.state.banked.some((win) => win.seats.includes(self)),
);
