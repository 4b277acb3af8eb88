import type { RoleContext } from '../game/context';
import { DISGUISE_LAYER } from '../game/disguises';
import { amountOf, listeners } from '../game/listeners';
import { addMark } from '../game/marking';
import type { PlayerId } from '../game/record';
import { now } from '../game/time';
import { checked } from '../marks/sight';
import { each } from '../mechanisms/attack';
import { everyNight, role } from '../mechanisms/calls';
import { checks, tellIfWolf } from '../mechanisms/inspect';

function look(actor: RoleContext, player: PlayerId): void {
  const { game } = actor;
  const value = tellIfWolf(actor, player, DISGUISE_LAYER.blindness);
  addMark(actor, checked, player, { value, until: now(game) });
  for (const listener of listeners(game, 'checked')) listener.hook(listener.actor, player, actor.self);
}

export const seer = role(
  'seer',
  everyNight({
    say: 'seer.call',
    signs: ['signs.wolf'],
    hint: 'hint.wolf',
    choice: checks(each(look), { count: ({ game }) => amountOf(game, 'seerChecks', 1) }),
  }),
);
