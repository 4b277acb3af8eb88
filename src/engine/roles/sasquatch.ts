import { now } from '../game/time';
import { innate, role } from '../mechanisms/calls';
import { turnWolf } from '../mechanisms/convert';
import { huntsOnceTurned } from '../mechanisms/pack';

export const sasquatch = role(
  'sasquatch',
  huntsOnceTurned,
  innate({
    dusk(turn) {
      const { table } = turn;
      const eliminated = table.state.seats.some(
        ({ life, death }) => life === 'dead' && death?.stage === 'talk' && death.tick === now(table),
      );
      if (!eliminated) turnWolf(turn);
    },
  }),
);
