import { named } from '../game/context';
import { addMark } from '../game/marking';
import { isNight } from '../game/time';
import { shortened } from '../marks/day';
import { hurried } from '../marks/pack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { onOwnDeath } from '../mechanisms/death';
import { teachesPack } from '../mechanisms/pack';
import { explain } from '../mechanisms/remarks';
import { privately } from '../messages/message';

export const timeBandit = role(
  'time-bandit',
  turnsOnKillers,
  teachesPack('timeBandit.signs'),
  onOwnDeath((actor) => {
    const atNight = isNight(actor.game);
    addMark(actor, atNight ? hurried : shortened, actor.self);
    explain(actor, privately(atNight ? 'log.timeBandit.hurried' : 'log.timeBandit.shortened', named(actor)));
  }),
);
