import { addMark } from '../game/marking';
import { actor, who } from '../game/phrases';
import { now } from '../game/time';
import { exchanged } from '../marks/protection';
import { everyNight, role } from '../mechanisms/calls';
import { showVictims } from '../mechanisms/learn';
import { onlyVictims } from '../mechanisms/protect';

export const warlock = role(
  'warlock',
  everyNight({
    say: 'If you will trade a life tonight, point to the one who lives, then to the one who dies.',
    hint: 'Tap the victim to save, then who dies instead. They may pass.',
    show: showVictims,
    choice: {
      id: 'trade',
      label: 'Trade',
      once: 'trade',
      lethal: true,
      targets: {
        count: () => 2,
        exact: true,
        self: true,
        bar: (turn, seat, picked) => (picked.length === 0 ? onlyVictims(turn, seat, picked) : null),
      },
      act(turn, [saved, value]) {
        if (saved === undefined || value === undefined) return;
        addMark(turn, exchanged, saved, {
          value,
          until: now(turn.table),
          text: `${actor(turn)} traded ${who(value)}’s life for ${who(saved)}’s.`,
        });
      },
    },
  }),
);
