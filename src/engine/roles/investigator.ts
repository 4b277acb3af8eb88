import { neighbors } from '../game/players';
import type { Bar } from '../game/powers';
import { firstNight, role } from '../mechanisms/calls';
import { joinTeam } from '../mechanisms/convert';
import { checks, tellIfWolfAmong } from '../mechanisms/inspect';
import { privately } from '../messages/message';

const inARow: Bar = ({ game }, player, picked) =>
  picked.length === 0 || neighbors(game, player).some((next) => picked.includes(next))
    ? null
    : privately('investigator.inARow');

export const investigator = role(
  'investigator',
  firstNight({
    say: 'investigator.call',
    signs: ['investigator.signs'],
    hint: 'investigator.hint',
    choice: checks(
      (actor, players) => {
        const found = tellIfWolfAmong(actor, players);
        joinTeam(actor, found ? 'village' : 'werewolf');
      },
      { count: () => 3, exact: true, self: true, bar: inARow },
    ),
  }),
);
