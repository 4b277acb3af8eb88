import { holderOf } from '../game/players';
import { everyNight, innate, role } from '../mechanisms/calls';
import { turnsWhenAttacked } from '../mechanisms/convert';
import { tellYesOrNo } from '../mechanisms/learn';
import { huntsOnceTurned } from '../mechanisms/pack';

export const cursed = role(
  'cursed',
  turnsWhenAttacked,
  huntsOnceTurned,
  innate(
    everyNight({
      say: 'cursed.call',
      signs: ['cursed.signs'],
      hint: 'cursed.hint',
      show: (actor) => tellYesOrNo(actor, 'turned', holderOf(actor).wolf, [actor.self]),
    }),
  ),
);
