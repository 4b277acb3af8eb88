import { TEAM_NAMES } from '../../data/catalog';
import type { Team } from '../../data/types';
import { addMark } from '../game/marking';
import { actor } from '../game/phrases';
import type { Turn } from '../game/powers';
import { pledged } from '../marks/claims';
import { deadOrAlive, firstNight, role } from '../mechanisms/calls';
import { namesTeam } from '../mechanisms/convert';
import { pledgeOf } from '../mechanisms/mark';
import { winsAlongside } from '../mechanisms/win';

function foretell(turn: Turn, team: Team): void {
  addMark(turn, pledged, turn.self, {
    value: team,
    text: `${actor(turn)} foretold a win for the ${TEAM_NAMES[team].toLowerCase()}.`,
  });
}

export const nostradamus = role(
  'nostradamus',
  firstNight({
    say: 'Who will win? Thumbs up for the village, down for the werewolves, sideways for the vampires.',
    hint: 'Tap the team they name.',
    choice: namesTeam(['village', 'werewolf', 'vampire'], foretell),
  }),
  deadOrAlive(winsAlongside('saw it coming.', (turn, { winner }) => winner === pledgeOf(turn))),
);
