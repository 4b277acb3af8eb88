import { addMark, ownMarks } from '../game/marking';
import { who } from '../game/phrases';
import type { Choice, MarkRule, Turn } from '../game/powers';
import { nextNight } from '../game/time';

const memory: MarkRule = { kind: 'memory' };

/** Keeps a seat in this holder's mind, up to a tick or for good. */
export function remember(turn: Turn, seat: number, until: number | null = null): void {
  addMark(turn, memory, seat, { until });
}

export function recall(turn: Turn): number[] {
  return ownMarks(turn, memory).map((mark) => mark.seat);
}

function withoutRepeats(choice: Choice, reason: string, until: (turn: Turn) => number | null): Choice {
  return {
    ...choice,
    targets: {
      ...choice.targets,
      bar: (turn, seat, picked) =>
        recall(turn).includes(seat)
          ? `${who(seat)} ${reason}`
          : (choice.targets?.bar?.(turn, seat, picked) ?? null),
    },
    act(turn, seats) {
      for (const seat of seats) remember(turn, seat, until(turn));
      choice.act(turn, seats);
    },
  };
}

export function notTwiceRunning(choice: Choice): Choice {
  return withoutRepeats(choice, 'was picked last night.', ({ table }) => nextNight(table));
}

export function nobodyTwice(choice: Choice): Choice {
  return withoutRepeats(choice, 'has been picked before.', () => null);
}
