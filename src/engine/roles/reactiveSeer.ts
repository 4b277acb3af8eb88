import { now } from '../game/time';
import { everyNight, role } from '../mechanisms/calls';
import { checksForWolf, WOLF_SIGNAL } from '../mechanisms/inspect';

export const reactiveSeer = role(
  'reactive-seer',
  everyNight({
    say: 'If the village lost one of its own yesterday, you may point to a player to check.',
    hint: WOLF_SIGNAL,
    idle: ({ table }) =>
      table.state.seats.some(({ death }) => death?.team === 'village' && death.tick === now(table) - 1)
        ? null
        : 'Nobody on the village’s side died yesterday.',
    choice: checksForWolf,
  }),
);
