import { SEER_ID } from '../../data/catalog';
import type { Turn } from '../game/powers';
import { innate, role } from '../mechanisms/calls';
import { isSeer } from '../mechanisms/cards';
import { become, freshCard } from '../mechanisms/convert';

function succeed(turn: Turn): void {
  const { table } = turn;
  if (table.state.seats.some((player) => isSeer(player) && player.life !== 'alive'))
    become(turn, freshCard(table, SEER_ID));
}

// Dusk catches an Apprentice who came by the role after the Seer was gone.
export const apprenticeSeer = role('apprentice-seer', innate({ death: succeed, dusk: succeed }));
