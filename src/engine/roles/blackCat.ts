import { kills } from '../mechanisms/attack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { lastAct, onlyCulprits } from '../mechanisms/death';

export const blackCat = role(
  'black-cat',
  turnsOnKillers,
  lastAct('point to someone on the side that killed you.', [
    kills('brought bad luck on', { bar: onlyCulprits }),
  ]),
);
