import { ask } from '../game/attacks';
import type { RoleContext } from '../game/context';
import { bearers, knowsOwnCard } from '../game/marking';
import { isAlive, isAway } from '../game/players';
import { silenced } from '../marks/day';
import { innate, role } from '../mechanisms/calls';
import { reminds } from '../mechanisms/day';
import { succumb } from '../mechanisms/death';
import { isToBeAsked } from '../mechanisms/intervene';
import { hunts } from '../mechanisms/pack';
import { privately } from '../messages/message';

function owesTheWord(actor: RoleContext): boolean {
  const { game, self } = actor;
  return (
    knowsOwnCard(actor) &&
    isAlive(game, self) &&
    !isAway(game, self) &&
    !bearers(game, silenced).includes(self)
  );
}

export const teenageWerewolf = role(
  'teenage-werewolf',
  hunts,
  innate(reminds('day', 'teenageWerewolf.reminder', owesTheWord)),
  innate({
    posthumous: true,
    dusk(actor) {
      if (isToBeAsked(actor, owesTheWord)) ask(actor, actor.self);
    },
    question: {
      hint: 'teenageWerewolf.hint',
      guide: 'teenageWerewolf.guide',
      passLabel: 'teenageWerewolf.pass',
      choices: [
        {
          id: 'forgot',
          label: 'teenageWerewolf.forgot',
          icon: 'comment-off',
          barred: (actor) => (owesTheWord(actor) ? null : privately('teenageWerewolf.excused')),
          act: (actor) => succumb(actor, 'log.teenageWerewolf.died'),
        },
      ],
    },
  }),
);
