import { holderOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { everyNight, innate, role } from '../mechanisms/calls';
import { turnsWhenAttacked } from '../mechanisms/convert';
import { privately } from '../messages/message';

export const blighted = role(
  'blighted',
  turnsWhenAttacked,
  innate(
    everyNight({
      say: 'blighted.call',
      hint: 'hint.pick',
      idle: (actor) => (holderOf(actor).wolf ? null : privately('blighted.idle')),
      choice: kills('log.attacked', { kind: 'wolf' }),
    }),
  ),
);
