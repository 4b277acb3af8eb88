import { roleOf } from '../../data/catalog';
import { causeOf, roleContext, type RoleContext } from '../game/context';
import { holdings, thwartsOf } from '../game/listeners';
import { bearers } from '../game/marking';
import { isAlive, living } from '../game/players';
import type { Claim, MarkRule, Power } from '../game/powers';
import { offerOf } from '../game/prompts/offers';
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

/** Whether another living player has a call to come at which they could kill this one. */
function isHunted({ game, self: prey }: RoleContext): boolean {
  return holdings(game, 'call').some(({ self, role, power: { call, wakes } }) => {
    if (!call || self === prey || !isAlive(game, self)) return false;
    if (call.under?.(game.setup.rules) === false || call.nights?.every((night) => night <= game.state.round))
      return false;
    const hunter = roleContext(game, self, roleOf(game.roles, call.sharedAs ?? role.id));
    if (wakes?.({ ...hunter, role }) === false || call.idle?.(hunter) || thwartsOf(hunter).length > 0)
      return false;
    return call.choices?.some((choice) => {
      const { barred, pick } = offerOf(hunter, choice);
      return choice.lethal && !barred && !pick?.barred(prey, []) && choice.harms?.(hunter, prey) !== false;
    });
  });
}

/** For a role that can't be sure of killing the last other player. */
export const winsAmongLastTwo: Power = {
  ...winsAsSoleSurvivor,
  claim(actor) {
    const alive = living(actor.game).length;
    if (alive === 1) return soloClaim(actor, 'log.outlivedAll');
    return alive === 2 && !isHunted(actor) ? soloClaim(actor, 'log.lastTwo') : null;
  },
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
