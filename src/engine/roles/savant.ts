import { playerOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { isVillager, wolvesDealt, wolvesLess } from '../mechanisms/cards';
import { seesEveryRole } from '../mechanisms/learn';
import { winsAmongLastThree, winsBySurviving } from '../mechanisms/win';
import { privately } from '../messages/message';

export const savant = role(
  'savant',
  seesEveryRole,
  everyNight({
    name: 'kill',
    say: 'savant.call',
    signs: ['signs.more', 'signs.pass'],
    hint: 'hint.pickOrPass',
    idle: (actor) => (wolvesDealt(actor) > 2 ? null : privately('savant.idle')),
    choice: kills('log.savant.killed', {
      count: wolvesLess(2),
      bar: ({ game }, player) =>
        isVillager(playerOf(game, player)) ? null : privately('savant.notPlain', { player }),
    }),
  }),
  winsAmongLastThree,
  winsBySurviving,
);
