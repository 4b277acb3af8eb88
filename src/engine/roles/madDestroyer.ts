import type { Turn } from '../game/powers';
import { livingAround, livingWolves } from '../game/seats';
import { strike } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { lastAct } from '../mechanisms/death';
import { eitherWay } from '../mechanisms/seating';

function rampage(turn: Turn, direction: number): void {
  const reach = Math.max(0, livingWolves(turn.table).length - 1);
  for (const seat of livingAround(turn.table, turn.self, direction).slice(0, reach))
    strike(turn, seat, 'destroyed');
}

export const madDestroyer = role(
  'mad-destroyer',
  lastAct(
    'point to your left or to your right.',
    eitherWay(rampage),
    'takes one player fewer than there are wolves. Tap the way they point.',
  ),
);
