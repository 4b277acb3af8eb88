import type { Turn } from '../game/powers';
import { innate, role } from '../mechanisms/calls';
import { wolfDied } from '../mechanisms/cards';
import { reminds } from '../mechanisms/day';
import { recall, remember } from '../mechanisms/memory';
import { huntsWhen } from '../mechanisms/pack';
import { immune } from '../mechanisms/protect';

function isAwake(turn: Turn): boolean {
  return wolfDied(turn) || recall(turn).length > 0;
}

export const dreamwolf = role(
  'dreamwolf',
  huntsWhen(isAwake),
  innate(
    immune(
      'That only woke the Dreamwolf, who now joins the pack.',
      (turn, { kind }) => kind === 'pack' && !isAwake(turn),
      (turn) => remember(turn, turn.self),
    ),
  ),
  innate(reminds('hunt', 'hunts now. Tap their shoulder if their eyes stay closed.', isAwake)),
);
