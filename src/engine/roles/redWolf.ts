import type { Claim, Turn } from '../game/powers';
import { living, seatsWhere } from '../game/seats';
import type { Seat } from '../game/state';
import { atParity, WIN_RANK } from '../game/winning';
import { kills } from '../mechanisms/attack';
import { everyNight, innate, role } from '../mechanisms/calls';

function claim({ table, role: { id } }: Turn): Claim | null {
  const isRed = ({ roleId }: Seat): boolean => roleId === id;
  const rivals = living(table, (player) => !isRed(player) && (player.wolf || player.team === 'vampire'));
  if (rivals.length > 0 || !atParity(table, isRed)) return null;
  return {
    winner: 'solo',
    roleId: id,
    title: 'The Red Wolves win',
    reason: 'Their pack can no longer be outvoted.',
    seats: seatsWhere(table, isRed),
    rank: WIN_RANK.team,
  };
}

export const redWolf = role(
  'red-wolf',
  innate(
    everyNight({
      title: 'Red Wolves',
      together: true,
      say: 'Point to your victim.',
      sayInTruce: 'Look around, and know your pack.',
      hint: 'Tap the victim once all agree.',
      choice: kills('attacked', { kind: 'wolf', self: true }),
    }),
  ),
  innate({ claim, veto: (_, { winner }) => winner === 'werewolf' }),
);
