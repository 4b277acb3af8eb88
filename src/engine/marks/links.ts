import { attack } from '../game/attacks';
import { causeOf, type MarkContext } from '../game/context';
import { makerAndBearer, marksOf } from '../game/marking';
import { holderOf, isAlive, living, playerOf, shareTeam } from '../game/players';
import type { MarkRule } from '../game/powers';
import type { PlayerId } from '../game/record';
import { AMEND_ORDER, leftOut, WIN_RANK } from '../game/winning';
import { privately, type KeyWith, type LogKey } from '../messages/message';

type Grief = KeyWith<'target' | 'other', LogKey>;

/** A linked death goes through any protection, and is blamed on whoever caused the first. */
function follow(maker: MarkContext, dead: PlayerId, target: PlayerId, grief: Grief): void {
  const blame = playerOf(maker.game, dead).death?.blame;
  if (isAlive(maker.game, target))
    attack(maker, target, privately(grief, { target, other: dead }), { kind: 'fate', blame });
}

/** The players who were marked together with this mark's bearer, the bearer included. */
function circle({ game, mark }: MarkContext): PlayerId[] {
  return marksOf(game, mark)
    .filter(({ value }) => value === mark.value)
    .map(({ bearer }) => bearer);
}

function diesWithCircle(grief: Grief): (maker: MarkContext, dead: PlayerId) => void {
  return (maker, dead) => {
    if (circle(maker).includes(dead)) follow(maker, dead, maker.mark.bearer, grief);
  };
}

function isMixedPair(maker: MarkContext): boolean {
  const pair = circle(maker).map((id) => playerOf(maker.game, id));
  // A lover who outlives the other goes back to their own team.
  const parted = new Set(pair.map(({ death }) => death?.tick)).size > 1;
  return !parted && !shareTeam(pair);
}

export const lover: MarkRule = {
  kind: 'lover',
  badge: {
    label: 'mark.lover',
    icon: 'heart',
    explain: (maker) => privately('mark.lover.why', { players: circle(maker) }),
  },
  death: diesWithCircle('log.diedOfLove'),
  claim(maker) {
    const players = circle(maker);
    const lastTwo = living(maker.game).length === 2 && players.every((id) => isAlive(maker.game, id));
    if (!lastTwo || !isMixedPair(maker)) return null;
    return {
      winner: 'lovers',
      cause: causeOf(maker),
      reason: privately('log.loversWon', { players }),
      players,
      rank: WIN_RANK.lovers,
    };
  },
  amend: {
    order: AMEND_ORDER.lovers,
    ending: (maker, claims) =>
      claims.map((claim) =>
        claim.rank >= WIN_RANK.lastStand && isMixedPair(maker) ? leftOut(claim, maker.mark.bearer) : claim,
      ),
  },
};

export const bound: MarkRule = {
  kind: 'bound',
  badge: {
    label: 'mark.bound',
    icon: 'link-variant',
    explain: (maker) => privately('mark.bound.why', { players: circle(maker), role: maker.role.id }),
  },
  death: diesWithCircle('log.diedOfBond'),
};

/** The maker dies with the bearer. */
export const companion: MarkRule = {
  kind: 'companion',
  needsCard: true,
  badge: { label: 'mark.companion', explain: makerAndBearer('mark.companion.why') },
  death(maker, dead) {
    const stillHeld = holderOf(maker).roleId === maker.role.id;
    if (dead === maker.mark.bearer && stillHeld) follow(maker, dead, maker.self, 'log.lostCompanion');
  },
};

/** The bearer dies with the maker. */
export const tethered: MarkRule = {
  kind: 'tethered',
  needsCard: true,
  badge: { label: 'mark.tethered', explain: makerAndBearer('mark.tethered.why') },
  death(maker, dead) {
    if (dead === maker.self) follow(maker, dead, maker.mark.bearer, 'log.draggedDown');
  },
};

export const chosen: MarkRule = {
  kind: 'chosen',
  needsCard: true,
  badge: { label: 'mark.chosen', explain: makerAndBearer('mark.chosen.why') },
};
