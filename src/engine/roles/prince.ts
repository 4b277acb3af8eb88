import { addMark, hasSpent, spent } from '../game/marking';
import { who } from '../game/phrases';
import type { Turn } from '../game/powers';
import { role } from '../mechanisms/calls';
import { immune } from '../mechanisms/protect';

const USE = 'pardon';

function showCrown(turn: Turn): void {
  addMark(turn, spent, turn.self, { value: USE });
  turn.table.record({
    kind: 'remark',
    seat: turn.self,
    say: `${who(turn.self)} is the Prince, and is pardoned this once.`,
  });
}

export const prince = role(
  'prince',
  immune(
    'A Prince survives one vote.',
    (turn, { kind }) => kind === 'vote' && !hasSpent(turn, USE),
    showCrown,
  ),
);
