import { amountOf, listeners } from '../game/listeners';
import { addMark } from '../game/marking';
import type { Turn } from '../game/powers';
import { now } from '../game/time';
import { checked } from '../marks/sight';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { DISGUISE_LAYER } from '../mechanisms/disguise';
import { checks, tellIfWolf, WOLF_SIGNAL } from '../mechanisms/inspect';

function look(turn: Turn, seat: number): void {
  const { table } = turn;
  const value = tellIfWolf(turn, seat, DISGUISE_LAYER.blindness);
  addMark(turn, checked, seat, { value, until: now(table) });
  for (const listener of listeners(table, 'checked')) listener.hook(listener.turn, seat, turn.self);
}

export const seer = role(
  'seer',
  everyNight({
    say: 'Point to the player you want to know about.',
    hint: WOLF_SIGNAL,
    choice: checks(each(look), { count: ({ table }) => amountOf(table, 'seerChecks', 1) }),
  }),
);
