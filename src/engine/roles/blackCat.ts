import { holderOf } from '../game/players';
import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { lastAct, onlyCulprits } from '../mechanisms/death';
import { aloud } from '../messages/message';

export const blackCat = role(
  'black-cat',
  turnsOnKillers,
  lastAct('blackCat.ask', [kills('log.blackCat.jinxed', { bar: onlyCulprits })], {
    detail: (actor) => aloud('blackCat.blame', { team: holderOf(actor).death?.blame ?? 'village' }),
  }),
);
