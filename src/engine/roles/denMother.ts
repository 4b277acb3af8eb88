import { marksOf } from '../game/marking';
import { checked } from '../marks/sight';
import { everyNight, role } from '../mechanisms/calls';
import { livingSeers } from '../mechanisms/cards';
import { tell, tellYesOrNo } from '../mechanisms/learn';

export const denMother = role(
  'den-mother',
  everyNight({
    say: 'I will show you whether the Seer found a wolf tonight.',
    hint: 'Thumbs up for a wolf found, down for none, crossed arms for a dead Seer.',
    show(turn) {
      const found = marksOf(turn.table, checked).some(({ value }) => value === true);
      if (livingSeers(turn.table).length > 0)
        tellYesOrNo(turn, found, `The Seer found ${found ? 'a' : 'no'} wolf.`);
      else
        tell(turn, {
          value: 'dead',
          icon: 'close-thick',
          gesture: 'Cross your arms',
          meaning: 'The Seer is dead.',
        });
    },
  }),
);
