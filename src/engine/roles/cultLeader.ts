import { recruited } from '../marks/claims';
import { deadOrAlive, everyNight, innate, role, TAP_PICKS } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks, notYet } from '../mechanisms/mark';
import { winsByClaimingAll } from '../mechanisms/win';

export const cultLeader = role(
  'cult-leader',
  innate(
    everyNight({
      say: 'Point to those you will recruit tonight.',
      hint: `${TAP_PICKS} Recruits are not told.`,
      choice: marks(recruited, 'recruited', { count: wolvesLess(1), bar: notYet(recruited) }),
    }),
  ),
  deadOrAlive(winsByClaimingAll(recruited, 'has drawn everyone into the cult.')),
);
