import { innate, role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { reminds } from '../mechanisms/day';
import { huntsWhen } from '../mechanisms/pack';

export const fangFace = role(
  'fang-face',
  huntsWhen((turn) => turn.table.state.round === 1 || isLastWolf(turn)),
  innate(reminds('hunt', 'is the last wolf. Tap their shoulder if their eyes stay closed.', isLastWolf)),
);
