import { marksOf } from '../game/marking';
import { checked } from '../marks/sight';
import { everyNight, role } from '../mechanisms/calls';
import { livingSeers } from '../mechanisms/cards';
import { tell, tellYesOrNo } from '../mechanisms/learn';

export const denMother = role(
  'den-mother',
  everyNight({
    say: 'denMother.call',
    signs: ['denMother.signs'],
    hint: 'denMother.hint',
    show(actor) {
      const found = marksOf(actor.game, checked).some(({ value }) => value === true);
      if (livingSeers(actor.game).length > 0) tellYesOrNo(actor, 'seerFoundWolf', found);
      else tell(actor, { kind: 'noAnswer' });
    },
  }),
);
