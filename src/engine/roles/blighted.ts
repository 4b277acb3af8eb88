import { ownSeat } from '../game/seats';
import { kills } from '../mechanisms/attack';
import { everyNight, innate, role, TAP_PICK } from '../mechanisms/calls';
import { turnsWhenAttacked } from '../mechanisms/convert';

export const blighted = role(
  'blighted',
  turnsWhenAttacked,
  innate(
    everyNight({
      say: 'If you have turned, point to your victim.',
      hint: TAP_PICK,
      idle: (turn) => (ownSeat(turn).wolf ? null : 'They have not turned.'),
      choice: kills('attacked', { kind: 'wolf' }),
    }),
  ),
);
