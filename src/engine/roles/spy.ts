import { bearers } from '../game/marking';
import { checked } from '../marks/sight';
import { everyNight, role } from '../mechanisms/calls';
import { pointOut } from '../mechanisms/learn';

export const spy = role(
  'spy',
  everyNight({
    say: 'spy.call',
    signs: ['signs.nobody'],
    hint: 'spy.hint',
    show: (actor) => pointOut(actor, 'checked', bearers(actor.game, checked)),
  }),
);
