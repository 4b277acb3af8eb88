import { seatAt } from '../game/seats';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';

export const revealer = role(
  'revealer',
  everyNight({
    say: 'Will you stake your life on a wolf tonight? If so, point.',
    hint: TAP_OR_PASS,
    choice: kills('unmasked', { only: ({ table }, seat) => seatAt(table, seat).wolf, backfires: true }),
  }),
);
