import { causeOf, type RoleContext } from '../game/context';
import { living, playersWhere } from '../game/players';
import type { Claim } from '../game/powers';
import type { Player } from '../game/state';
import { atParity, WIN_RANK } from '../game/winning';
import { kills } from '../mechanisms/attack';
import { everyNight, innate, role } from '../mechanisms/calls';
import { privately } from '../messages/message';

function claim(actor: RoleContext): Claim | null {
  const { game } = actor;
  const isRed = ({ roleId }: Player): boolean => roleId === actor.role.id;
  const rivals = living(game, (player) => !isRed(player) && (player.wolf || player.team === 'vampire'));
  if (rivals.length > 0 || !atParity(game, isRed)) return null;
  return {
    winner: 'solo',
    cause: causeOf(actor),
    reason: privately('log.redWolf.won'),
    players: playersWhere(game, isRed),
    rank: WIN_RANK.team,
  };
}

export const redWolf = role(
  'red-wolf',
  innate(
    everyNight({
      together: true,
      say: 'redWolf.call',
      signs: ['signs.agree'],
      sayInTruce: 'call.knowPack',
      hint: 'hint.agree',
      choice: kills('log.attacked', { kind: 'wolf', self: true }),
    }),
  ),
  innate({ claim, veto: (_, { winner }) => winner === 'werewolf' }),
);
