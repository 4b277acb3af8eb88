import { addMark } from '../game/marking';
import { actor } from '../game/phrases';
import { isNight } from '../game/time';
import { shortened } from '../marks/day';
import { hurried } from '../marks/pack';
import { role } from '../mechanisms/calls';
import { turnsOnKillers } from '../mechanisms/convert';
import { explain, onOwnDeath } from '../mechanisms/death';

export const timeBandit = role(
  'time-bandit',
  turnsOnKillers,
  onOwnDeath((turn) => {
    const atNight = isNight(turn.table);
    addMark(turn, atNight ? hurried : shortened, turn.self);
    explain(
      turn,
      `${actor(turn)} stole time: ${atNight ? 'the pack now has 5 seconds to pick' : 'later days last 60 seconds'}.`,
    );
  }),
);
