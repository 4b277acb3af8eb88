import { named } from '../game/context';
import { addMark } from '../game/marking';
import { comingDay } from '../game/time';
import { stirred } from '../marks/day';
import { everyNight, role } from '../mechanisms/calls';
import { privately } from '../messages/message';

export const troublemaker = role(
  'troublemaker',
  everyNight({
    say: 'troublemaker.call',
    signs: ['signs.once'],
    hint: 'troublemaker.hint',
    choice: {
      id: 'stir',
      label: 'troublemaker.nod',
      icon: 'bullhorn',
      once: 'troublemaker.trouble',
      act: (actor) =>
        addMark(actor, stirred, actor.self, {
          until: comingDay(actor.game),
          deed: privately('log.troublemaker.stirred', named(actor)),
        }),
    },
  }),
);
