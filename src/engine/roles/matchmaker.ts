import { nextNight } from '../game/time';
import { bound } from '../marks/links';
import { everyNight, role } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks } from '../mechanisms/mark';
import { winsAmongLastTwo } from '../mechanisms/win';

export const matchmaker = role(
  'matchmaker',
  everyNight({
    say: 'matchmaker.call',
    signs: ['signs.more'],
    hint: 'matchmaker.hint',
    choice: marks(bound, 'log.matchmaker.tied', { count: wolvesLess(0, 2), self: true, until: nextNight }),
  }),
  winsAmongLastTwo,
);
