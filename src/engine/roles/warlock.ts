import { named } from '../game/context';
import { addMark } from '../game/marking';
import { now } from '../game/time';
import { exchanged } from '../marks/protection';
import { everyNight, role } from '../mechanisms/calls';
import { showVictims } from '../mechanisms/learn';
import { onlyVictims } from '../mechanisms/protect';
import { privately } from '../messages/message';

export const warlock = role(
  'warlock',
  everyNight({
    say: 'warlock.call',
    signs: ['signs.once'],
    hint: 'warlock.hint',
    show: showVictims,
    choice: {
      id: 'trade',
      label: 'warlock.trade',
      once: 'warlock.trade',
      lethal: true,
      targets: {
        count: () => 2,
        exact: true,
        self: true,
        bar: (actor, player, picked) => (picked.length === 0 ? onlyVictims(actor, player, picked) : null),
      },
      act(actor, [saved, value]) {
        if (saved === undefined || value === undefined) return;
        addMark(actor, exchanged, saved, {
          value,
          until: now(actor.game),
          deed: privately('log.warlock.traded', { ...named(actor), target: value, other: saved }),
        });
      },
    },
  }),
);
