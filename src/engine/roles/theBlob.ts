import { addMark } from '../game/marking';
import type { Turn } from '../game/powers';
import { livingAround } from '../game/seats';
import { absorbed, pledged } from '../marks/claims';
import { deadOrAlive, firstNight, innate, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { bearers, markAll, pledgeOf } from '../mechanisms/mark';
import { eitherWay } from '../mechanisms/seating';
import { winsByClaimingAll } from '../mechanisms/win';

function spread(turn: Turn): void {
  const { table, self } = turn;
  const direction = pledgeOf(turn);
  if (typeof direction !== 'number') return;
  const inside = bearers(table, absorbed);
  const next = livingAround(table, self, direction).filter((seat) => !inside.includes(seat));
  markAll(turn, absorbed, next.slice(0, wolvesLess(1)(turn)), 'absorbed');
}

export const theBlob = role(
  'the-blob',
  firstNight({
    say: 'Which way will you spread? Point to your left or to your right.',
    hint: 'Tap the way they point. The board does the rest each night.',
    choice: eitherWay((turn, value) => addMark(turn, pledged, turn.self, { value })),
  }),
  innate({ nightEnd: spread }),
  deadOrAlive(winsByClaimingAll(absorbed, 'has absorbed everyone.')),
);
