import { who } from '../game/phrases';
import { ownSeat } from '../game/seats';
import { everyNight, innate, role } from '../mechanisms/calls';
import { turnsWhenAttacked } from '../mechanisms/convert';
import { tellYesOrNo } from '../mechanisms/learn';
import { huntsOnceTurned } from '../mechanisms/pack';

export const cursed = role(
  'cursed',
  turnsWhenAttacked,
  huntsOnceTurned,
  innate(
    everyNight({
      say: 'I will show you whether you are a wolf.',
      hint: 'Thumbs up means that they now wake with the pack.',
      show(turn) {
        const { wolf } = ownSeat(turn);
        tellYesOrNo(turn, wolf, `${who(turn.self)} ${wolf ? 'has' : 'has not'} turned.`);
      },
    }),
  ),
);
