import { DEFENSE_RANK } from '../game/attacks';
import { hasSpent } from '../game/marking';
import { actor, who } from '../game/phrases';
import { attack, each } from '../mechanisms/attack';
import { innate, role } from '../mechanisms/calls';
import { joinTeam } from '../mechanisms/convert';
import { onOwnDeath } from '../mechanisms/death';
import { reprieve, stepsIn } from '../mechanisms/protect';

const USE = 'revival';

export const reanimator = role(
  'reanimator',
  stepsIn({
    rank: DEFENSE_RANK.restore,
    when: ({ self }, { target }) => target !== self,
    say: (_, seat) => `${who(seat)} is at death’s door. Show no card yet.`,
    hint: 'may speak up now, and die to bring them back.',
    passLabel: 'Nobody speaks',
    choice: {
      id: 'revive',
      label: 'Brings them back',
      icon: 'heart-pulse',
      once: USE,
      act: each((turn, seat) => {
        reprieve(turn, seat, `${actor(turn)} brought them back.`);
        attack(turn, turn.self, `${who(turn.self)} gave their life for ${who(seat)}.`, 'fate', null);
      }),
    },
  }),
  innate(
    onOwnDeath((turn) => {
      if (hasSpent(turn, USE)) joinTeam(turn, 'village');
    }),
  ),
);
