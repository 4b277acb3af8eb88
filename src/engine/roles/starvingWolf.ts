import type { Turn } from '../game/powers';
import { now } from '../game/time';
import { kills } from '../mechanisms/attack';
import { everyNight, role, TAP_OR_PASS } from '../mechanisms/calls';
import { besidePackVictim, hunts, withoutPackVictim } from '../mechanisms/pack';

function isHungry({ table }: Turn): boolean {
  const { round, seats } = table.state;
  return round > 1 && !seats.some(({ death }) => death?.kind === 'vote' && death.tick === now(table) - 1);
}

export const starvingWolf = role(
  'starving-wolf',
  hunts,
  everyNight({
    say: 'If nobody was voted out yesterday, you may point to a neighbor of the pack’s victim.',
    hint: TAP_OR_PASS,
    idle: (turn) => (isHungry(turn) ? withoutPackVictim(turn) : 'It takes a day with nobody voted out.'),
    choice: kills('also attacked', { kind: 'pack', bar: besidePackVictim }),
  }),
);
