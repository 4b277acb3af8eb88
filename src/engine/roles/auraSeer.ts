import { playerOf } from '../game/players';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { isSpecial } from '../mechanisms/cards';
import { checks } from '../mechanisms/inspect';
import { tellYesOrNo } from '../mechanisms/learn';

export const auraSeer = role(
  'aura-seer',
  everyNight({
    say: 'auraSeer.call',
    signs: ['signs.yesOrNo'],
    hint: 'auraSeer.hint',
    choice: checks(
      each((actor, player) => {
        const special = isSpecial(playerOf(actor.game, player));
        tellYesOrNo(actor, 'special', special, [player]);
      }),
    ),
  }),
);
