import { deadOrAlive, innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { banksWin } from '../mechanisms/win';

const CLOCKS_TO_WIN = 3;

export const fatherTime = role(
  'father-time',
  deadOrAlive(
    banksWin(
      'saw the day clock run out three times.',
      ({ table }) => table.state.clocksRunOut >= CLOCKS_TO_WIN,
    ),
  ),
  innate(
    reminds(
      'day',
      'needs timed days: run the discussion clock.',
      ({ table }) => table.state.clocksRunOut < CLOCKS_TO_WIN,
    ),
  ),
);
