import { actor, who } from '../game/phrases';
import type { Choice, MarkRule, Occasion, Power, Turn } from '../game/powers';
import { voters } from '../game/seats';
import { comingDay, now } from '../game/time';
import { silenced, swayed } from '../marks/day';
import { kills } from './attack';
import { everyNight, TAP_OR_PASS } from './calls';
import { tapAwake } from './learn';
import { marks } from './mark';
import { onlyNeighbors } from './seating';

export const silences: Choice = {
  ...marks(silenced, 'silenced', { self: true, until: comingDay }),
  id: 'silence',
  label: 'Silence',
  icon: 'volume-off',
};

export function exposes(rule: MarkRule): Power {
  return everyNight({
    say: 'Will you expose someone in the morning? If so, point to them.',
    hint: TAP_OR_PASS,
    choice: marks(rule, 'chose to expose', { self: true, once: 'exposure', until: now }),
  });
}

const marksSwayed = marks(swayed, 'took the vote of', { until: comingDay });

export const swaysVote: Choice = {
  ...marksSwayed,
  act(turn, seats) {
    marksSwayed.act(turn, seats);
    for (const seat of seats) tapAwake(turn, seat, `Point to ${who(turn.self)}, whose votes they must copy.`);
  },
};

export const SWAY_HINT = 'Tap their pick, then let that player know.';

export const killsWithALook: Choice = {
  ...kills('caught the eye of', { bar: onlyNeighbors }),
  label: 'deadly look',
};

/** A line for the moderator that starts with the holder's name and role. */
export function reminds(on: Occasion, text: string, when?: (turn: Turn) => boolean): Power {
  return {
    reminder(turn, occasion) {
      const due =
        occasion === on &&
        when?.(turn) !== false &&
        (on !== 'vote' || voters(turn.table).includes(turn.self));
      return due ? `${actor(turn)} ${text}` : null;
    },
  };
}

export function clockBeatTheVote({ table }: Turn): boolean {
  return table.state.today.verdictsAtZero === 0;
}
