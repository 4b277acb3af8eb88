import { seatAt } from '../game/seats';
import { innate, role } from '../mechanisms/calls';
import { isLastWolf } from '../mechanisms/cards';
import { turnWolf } from '../mechanisms/convert';
import { huntsOnceTurned } from '../mechanisms/pack';

export const spawn = role(
  'spawn',
  huntsOnceTurned,
  innate({
    death(turn, seat) {
      if (seatAt(turn.table, seat).wolf && isLastWolf(turn)) turnWolf(turn);
    },
  }),
);
