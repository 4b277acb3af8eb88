import { addMark, hasSpent, spent } from '../marking';
import { who } from '../phrases';
import type { Choice, Table, Targets, Turn } from '../powers';
import { isAlive } from '../seats';
import type { Offer, SeatPick } from './prompt';

/** A pick among the living. */
export function livingPick(table: Table, count: number, exact: boolean, bar?: SeatPick['barred']): SeatPick {
  return {
    count,
    exact,
    barred(seat, picked) {
      if (!isAlive(table, seat)) return `${who(seat)} is out of the game.`;
      return bar?.(seat, picked) ?? null;
    },
  };
}

export function hasTarget(table: Table, pick: SeatPick, picked: readonly number[]): boolean {
  return (
    picked.length < pick.count &&
    table.state.seats.some((_, seat) => !picked.includes(seat) && !pick.barred(seat, picked))
  );
}

/** The house rule that keeps the first night free of attacks. */
export function isTruce({ state, setup }: Table): boolean {
  return !setup.rules.firstNightKill && state.round === 1 && state.stage === 'calls';
}

function pickOf(turn: Turn, targets: Targets, bar?: SeatPick['barred']): SeatPick {
  return livingPick(turn.table, targets.count?.(turn) ?? 1, targets.exact === true, bar);
}

function whyBarred(turn: Turn, choice: Choice, pick: SeatPick | undefined): string | null {
  if (choice.once && hasSpent(turn, choice.once)) return `The ${choice.once} is spent.`;
  if (choice.lethal && isTruce(turn.table)) return 'Nobody attacks on the first night.';
  return (
    choice.barred?.(turn) ?? (pick && !hasTarget(turn.table, pick, []) ? 'There is nobody to pick.' : null)
  );
}

export function offerOf(turn: Turn, choice: Choice): Offer {
  const { id, label, icon, targets, once } = choice;
  const pick =
    targets &&
    pickOf(turn, targets, (seat, picked) =>
      seat === turn.self && !targets.self
        ? `${who(seat)} must pick someone else.`
        : (targets.bar?.(turn, seat, picked) ?? null),
    );
  return {
    id,
    label,
    icon,
    pick,
    barred: whyBarred(turn, choice, pick),
    act(seats) {
      if (once) addMark(turn, spent, turn.self, { value: once });
      choice.act(turn, seats);
    },
  };
}

/** Takes the same taps as the real choice, and does nothing. */
export function decoyOf(turn: Turn, { id, label, icon, targets }: Choice): Offer {
  return { id, label, icon, pick: targets && pickOf(turn, targets), act() {} };
}
