import { now } from '../game/time';
import { innate, role } from '../mechanisms/calls';
import { turnWolf } from '../mechanisms/convert';
import { huntsOnceTurned } from '../mechanisms/pack';

export const sasquatch = role(
  'sasquatch',
  huntsOnceTurned,
  innate({
    dusk(actor) {
      const { game } = actor;
      const eliminated = game.state.players.some(
        ({ life, death }) => life === 'dead' && death?.stage === 'talk' && death.tick === now(game),
      );
      if (!eliminated) turnWolf(actor);
    },
  }),
);
