import { AMEND_ORDER, leftOut } from '../game/winning';
import { firstNight, role } from '../mechanisms/calls';
import { joinTeam, namesTeam } from '../mechanisms/convert';
import { amendsEnding } from '../mechanisms/win';

export const flipper = role(
  'flipper',
  firstNight({
    say: 'flipper.call',
    hint: 'flipper.hint',
    choice: namesTeam(['village', 'werewolf'], joinTeam),
  }),
  amendsEnding(AMEND_ORDER.leave, ({ self }, claims) => claims.map((claim) => leftOut(claim, self))),
);
