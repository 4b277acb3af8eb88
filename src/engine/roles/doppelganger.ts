import { chosen } from '../marks/links';
import { firstNight, role, TAP_PICK } from '../mechanisms/calls';
import { become, cardAt, whenChosenDies } from '../mechanisms/convert';
import { marks } from '../mechanisms/mark';

export const doppelganger = role(
  'doppelganger',
  firstNight({
    say: 'Point to the player whose role you will take when they die.',
    hint: TAP_PICK,
    choice: marks(chosen, 'chose'),
  }),
  whenChosenDies((turn, seat) => become(turn, cardAt(turn.table, seat))),
);
