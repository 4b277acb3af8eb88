import { recruited } from '../marks/claims';
import { deadOrAlive, everyNight, innate, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks, notYet } from '../mechanisms/mark';
import { winsByClaimingAll } from '../mechanisms/win';

export const cultLeader = role(
  'cult-leader',
  innate(
    everyNight({
      say: 'cultLeader.call',
      signs: ['signs.more'],
      hint: 'cultLeader.hint',
      choice: marks(recruited, 'log.cultLeader.recruited', { count: wolvesLess(1), bar: notYet(recruited) }),
    }),
  ),
  deadOrAlive(winsByClaimingAll(recruited, 'log.cultLeader.won')),
);
