import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { lastAct, onlyCulprits } from '../mechanisms/death';

export const blackCat = role(
  'black-cat',
  turnsOnKillers,
  lastAct('blackCat.ask', [kills('log.blackCat.jinxed', { bar: onlyCulprits })]),
);
