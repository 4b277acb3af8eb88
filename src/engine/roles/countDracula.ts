import { marksOf } from '../game/marking';
import { isAlive } from '../game/seats';
import { dayTick } from '../game/time';
import { bride } from '../marks/claims';
import { everyNight, innate, role, TAP_PICK } from '../mechanisms/calls';
import { marks, notYet } from '../mechanisms/mark';
import { winsAlone } from '../mechanisms/win';

const BRIDES_TO_WIN = 3;

export const countDracula = role(
  'count-dracula',
  innate(
    everyNight({
      say: 'Point to your next bride.',
      hint: TAP_PICK,
      choice: marks(bride, 'courted', { bar: notYet(bride) }),
    }),
  ),
  winsAlone('kept three brides alive for a day and a night.', ({ table }) => {
    const kept = marksOf(table, bride).filter(
      ({ seat, made }) => isAlive(table, seat) && made < dayTick(table.state.round - 1),
    );
    return table.state.stage === 'morning' && kept.length >= BRIDES_TO_WIN;
  }),
);
