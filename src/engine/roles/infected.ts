import { roleOf } from '../../data/catalog';
import { causeOf, named, roleContext, type RoleContext } from '../game/context';
import { playersWhere } from '../game/players';
import type { Claim } from '../game/powers';
import { AMEND_ORDER, teamClaim, WIN_RANK } from '../game/winning';
import { role } from '../mechanisms/calls';
import { sickensWolves } from '../mechanisms/death';
import { amendsEnding } from '../mechanisms/win';
import { privately } from '../messages/message';

/** A win for each team that had killers, or failing those for the wolves who play alone. */
function killersWins(actor: RoleContext): Claim[] {
  const { game } = actor;
  const reason = privately('log.infected.won', named(actor));
  const killers = game.state.players.filter(({ wolf, team }) => wolf || team === 'vampire');
  const teams = (['werewolf', 'vampire'] as const).filter((side) =>
    killers.some(({ team }) => team === side),
  );
  if (teams.length > 0) return teams.map((team) => teamClaim(game, team, reason));
  return [...new Map(killers.map(({ roleId, id }) => [roleId, id]))].map(([roleId, by]) => ({
    winner: 'solo',
    cause: causeOf(roleContext(game, by, roleOf(game.roles, roleId))),
    reason,
    players: playersWhere(game, (player) => player.roleId === roleId),
    rank: WIN_RANK.team,
  }));
}

export const infected = role(
  'infected',
  sickensWolves,
  amendsEnding(AMEND_ORDER.replace, (actor, claims) =>
    claims.flatMap((claim) => (claim.winner === 'village' ? killersWins(actor) : claim)),
  ),
);
