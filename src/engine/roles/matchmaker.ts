import { nextNight } from '../game/time';
import { bound } from '../marks/links';
import { everyNight, role, TAP_PICKS } from '../mechanisms/calls';
import { wolvesLess } from '../mechanisms/cards';
import { marks } from '../mechanisms/mark';
import { winsAsSoleSurvivor } from '../mechanisms/win';

export const matchmaker = role(
  'matchmaker',
  everyNight({
    say: 'Point to those whose fates you will tie together.',
    hint: `${TAP_PICKS} The tie holds through tomorrow night.`,
    choice: marks(bound, 'tied together', { count: wolvesLess(0, 2), self: true, until: nextNight }),
  }),
  winsAsSoleSurvivor,
);
