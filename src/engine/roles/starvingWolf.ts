import { now } from '../game/time';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';
import { besidePackVictim, hunts, withoutPackVictim } from '../mechanisms/pack';

export const starvingWolf = role(
  'starving-wolf',
  hunts,
  everyNight({
    say: 'If nobody was voted out yesterday, you may point to a neighbor of the pack’s victim.',
    hint: TAP_OR_PASS,
    idle: (turn) =>
      turn.table.state.seats.some(({ death }) => death?.kind === 'vote' && death.tick === now(turn.table) - 1)
        ? 'Someone was voted out yesterday.'
        : withoutPackVictim(turn),
    choice: kills('also attacked', { kind: 'pack', bar: besidePackVictim }),
  }),
);
