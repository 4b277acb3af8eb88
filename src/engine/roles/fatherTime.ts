import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { banksWin } from '../mechanisms/win';

const CLOCKS_TO_WIN = 3;

export const fatherTime = role(
  'father-time',
  deadOrAlive(banksWin('log.fatherTime.won', ({ game }) => game.state.clocksRunOut >= CLOCKS_TO_WIN)),
  innate(reminds('day', 'fatherTime.reminder', ({ game }) => game.state.clocksRunOut < CLOCKS_TO_WIN)),
);
