import type { Team } from '../../data/types';
import { named, type RoleContext } from '../game/context';
import { addMark } from '../game/marking';
import { pledged } from '../marks/claims';
import { deadOrAlive, firstNight, role } from '../mechanisms/calls';
import { namesTeam } from '../mechanisms/convert';
import { pledgeOf } from '../mechanisms/mark';
import { winsAlongside } from '../mechanisms/win';
import { privately } from '../messages/message';

function foretell(actor: RoleContext, team: Team): void {
  addMark(actor, pledged, actor.self, {
    value: team,
    deed: privately('log.nostradamus.foretold', { ...named(actor), team }),
  });
}

export const nostradamus = role(
  'nostradamus',
  firstNight({
    say: 'nostradamus.call',
    hint: 'nostradamus.hint',
    choice: namesTeam(['village', 'werewolf', 'vampire'], foretell),
  }),
  deadOrAlive(winsAlongside('log.nostradamus.won', (actor, { winner }) => winner === pledgeOf(actor))),
);
