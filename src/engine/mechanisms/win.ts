import { causeOf, type RoleContext } from '../game/context';
import { bearers } from '../game/marking';
import { living } from '../game/players';
import type { Claim, MarkRule, Power } from '../game/powers';
import { AMEND_ORDER, WIN_RANK } from '../game/winning';
import { privately, type KeyWith, type LogKey } from '../messages/message';

/** "Ann outlived everyone." */
type Feat = KeyWith<'actor', LogKey>;

export function soloClaim(actor: RoleContext, feat: Feat, rank: number = WIN_RANK.solo): Claim {
  return {
    winner: 'solo',
    cause: causeOf(actor),
    reason: privately(feat, { actor: actor.self }),
    players: [actor.self],
    rank,
  };
}

export function winsAlone(feat: Feat, when: (actor: RoleContext) => boolean, rank?: number): Power {
  return { innate: true, claim: (actor) => (when(actor) ? soloClaim(actor, feat, rank) : null) };
}

/** A win that lets play go on. */
export function banksWin(feat: Feat, when: (actor: RoleContext) => boolean): Power {
  return winsAlone(feat, when, WIN_RANK.banked);
}

export const winsAsSoleSurvivor: Power = {
  ...winsAlone('log.outlivedAll', ({ game }) => living(game).length === 1),
  veto: () => true,
};

export const winsAmongLastThree = banksWin('log.lastThree', ({ game }) => living(game).length <= 3);

export function winsByClaimingAll(rule: MarkRule, feat: Feat): Power {
  return winsAlone(feat, ({ game, self }) => {
    const claimed = bearers(game, rule);
    const others = living(game, ({ id }) => id !== self);
    return others.length > 0 && others.every((id) => claimed.includes(id));
  });
}

export function amendsEnding(order: number, ending: (actor: RoleContext, claims: Claim[]) => Claim[]): Power {
  return { innate: true, amend: { order, ending } };
}

/** Wins beside whoever ends the game, unless that winner leaves room for nobody. */
export function winsAlongside(feat: Feat, when: (actor: RoleContext, claim: Claim) => boolean): Power {
  return amendsEnding(AMEND_ORDER.join, (actor, claims) =>
    claims.some((claim) => claim.rank !== WIN_RANK.deathWish && when(actor, claim))
      ? [...claims, soloClaim(actor, feat)]
      : claims,
  );
}

export const winsBySurviving = winsAlongside(
  'log.survived',
  ({ game, self }) => !game.state.banked.some((win) => win.players.includes(self)),
);
