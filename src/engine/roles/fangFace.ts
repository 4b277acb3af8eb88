import { innate, role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { reminds } from '../mechanisms/day';
import { huntsWhen } from '../mechanisms/pack';

export const fangFace = role(
  'fang-face',
  huntsWhen((actor) => actor.game.state.round === 1 || isLastWolf(actor)),
  innate(reminds('hunt', 'fangFace.reminder', isLastWolf)),
);
