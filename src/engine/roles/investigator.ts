import type { Bar } from '../game/powers';
import { neighbors } from '../game/seats';
import { firstNight, role } from '../mechanisms/calls';
import { joinTeam } from '../mechanisms/convert';
import { checks, tellIfWolfAmong } from '../mechanisms/inspect';

const inARow: Bar = ({ table }, seat, picked) =>
  picked.length === 0 || neighbors(table, seat).some((next) => picked.includes(next))
    ? null
    : 'The three must sit in a row. Pick them one beside another.';

export const investigator = role(
  'investigator',
  firstNight({
    say: 'Point to three players who sit in a row.',
    hint: 'Tap all three. Thumbs up: they join the village. Down: the werewolves.',
    choice: checks(
      (turn, seats) => {
        const found = tellIfWolfAmong(turn, seats);
        joinTeam(turn, found ? 'village' : 'werewolf');
      },
      { count: () => 3, exact: true, self: true, bar: inARow },
    ),
  }),
);
