import { neighbors } from '../game/players';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { checks, tellIfWolfAmong } from '../mechanisms/inspect';

export const paranormalInvestigator = role(
  'paranormal-investigator',
  everyNight({
    say: 'paranormalInvestigator.call',
    signs: ['signs.yesOrNo', 'signs.once'],
    hint: 'paranormalInvestigator.hint',
    choice: {
      ...checks(
        each((actor, player) => tellIfWolfAmong(actor, [player, ...neighbors(actor.game, player)])),
        { self: true },
      ),
      once: 'paranormalInvestigator.investigation',
    },
  }),
);
