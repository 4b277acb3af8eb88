import { SEER_ID } from '../../data/catalog';
import type { RoleContext } from '../game/context';
import { role } from '../mechanisms/calls';
import { isSeer } from '../mechanisms/cards';
import { become, freshCard, heir } from '../mechanisms/convert';

function succeed(actor: RoleContext): void {
  const { game } = actor;
  if (game.state.players.some((player) => isSeer(player) && player.life !== 'alive'))
    become(actor, freshCard(game, SEER_ID));
}

// Dusk catches an Apprentice who came by the role after the Seer was gone.
export const apprenticeSeer = role('apprentice-seer', {
  ...heir(({ role: own }, dead) => isSeer(dead) || dead.roleId === own.id, succeed),
  heirTo: SEER_ID,
  dusk: succeed,
});
