import { holderOf } from '../game/players';
import { AMEND_ORDER, leftOut } from '../game/winning';
import { deadOrAlive, firstNight, role } from '../mechanisms/calls';
import { joinTeam, namesTeam } from '../mechanisms/convert';
import { amendsEnding } from '../mechanisms/win';

export const flipper = role(
  'flipper',
  firstNight({
    say: 'flipper.call',
    hint: 'flipper.hint',
    choice: namesTeam(['village', 'werewolf'], joinTeam),
  }),
  deadOrAlive(
    amendsEnding(AMEND_ORDER.leave, (actor, claims) =>
      holderOf(actor).life === 'dead' ? claims : claims.map((claim) => leftOut(claim, actor.self)),
    ),
  ),
);
