import { DEFENSE_RANK } from '../game/attacks';
import { actor, who } from '../game/phrases';
import { attack, each } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { reprieve, stepsIn } from '../mechanisms/protect';

export const martyr = role(
  'martyr',
  stepsIn({
    rank: DEFENSE_RANK.volunteer,
    when: ({ self }, { kind, target }) => kind === 'vote' && target !== self,
    say: () => null,
    hint: 'may offer to die instead. Pause a moment before any card is shown.',
    passLabel: 'No offer',
    choice: {
      id: 'volunteer',
      label: 'Steps forward',
      icon: 'hand-heart',
      once: 'sacrifice',
      act: each((turn, seat) => {
        reprieve(turn, seat, `${actor(turn)} stepped forward.`);
        attack(turn, turn.self, `${who(turn.self)} took the place of ${who(seat)}.`, 'fate', 'village');
      }),
    },
  }),
);
