import { revelation } from '../attacks';
import { notices } from '../listeners';
import { whoAll } from '../phrases';
import type { Table } from '../powers';
import { seatsWhere } from '../seats';
import { beginDay } from '../stages';
import { isNight, now } from '../time';
import type { Prompt } from './prompt';

export const SUNRISE_STEP = 'sunrise';

/** The line that wakes the table, unless it has been read already. */
export function sunrise({ state }: Table): string[] {
  return state.stage === 'dawn' && !state.steps.includes(SUNRISE_STEP)
    ? ['The sun rises. Everyone, open your eyes.']
    : [];
}

/** The deaths that the table has yet to hear of, in seat order. */
export function diedTonight(table: Table): number[] {
  return seatsWhere(
    table,
    ({ life, death }) => life === 'dead' && isNight(table) && death?.tick === now(table),
  );
}

export function dawnPrompt(table: Table): Prompt {
  const { news, asides } = table.state;
  const dead = diedTonight(table);
  return {
    kind: 'dawn',
    steps: [],
    title: 'Dawn',
    icon: 'weather-sunset-up',
    say: [
      ...sunrise(table),
      dead.length > 0 ? `${whoAll(dead)} did not live through the night.` : 'Nobody died in the night.',
      ...dead.flatMap((seat) => revelation(table, seat)),
      ...news,
      ...notices(table),
    ],
    notes: asides.length > 0 ? asides : [{ text: 'Nobody was attacked.', icon: 'sleep' }],
    carriesNews: true,
    offers: [],
    passLabel: 'Confirm',
    pass() {
      if (dead.length === 0)
        table.record({ kind: 'remark', seat: null, text: 'Nobody died.', icon: 'sleep', open: true });
      beginDay(table);
    },
  };
}
