import { DEFENSE_RANK } from '../game/attacks';
import { actor, who } from '../game/phrases';
import { whyAway } from '../game/seats';
import { isNight } from '../game/time';
import { attack, each } from '../mechanisms/attack';
import { innate, role } from '../mechanisms/calls';
import { become, cardAt } from '../mechanisms/convert';
import { reprieve, stepsIn } from '../mechanisms/protect';

export const graveRobber = role(
  'grave-robber',
  innate(
    stepsIn({
      rank: DEFENSE_RANK.substitute,
      when: ({ self }, { target }) => target === self,
      say: ({ table, self }) =>
        isNight(table) ? null : `${who(self)}, point to the player who takes your place.`,
      hint: 'is about to die. Have them point to someone else; at night, wake them with a tap.',
      passLabel: 'No choice',
      choice: {
        id: 'rob',
        label: 'Rob',
        once: 'escape',
        targets: { bar: ({ table }, seat) => whyAway(table, seat) },
        act: each((turn, seat) => {
          reprieve(turn, turn.self, `The Grave Robber put ${who(seat)} in the grave instead.`);
          attack(turn, seat, `${actor(turn)} took the place of ${who(seat)}.`, 'fate');
          become(turn, cardAt(turn.table, seat));
        }),
      },
    }),
  ),
);
