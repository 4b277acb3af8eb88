import { attacksOn, DEFENSE_RANK, stopAttack } from '../game/attacks';
import type { Attack } from '../game/facts';
import { addMark, hasSpent } from '../game/marking';
import { theRole, who } from '../game/phrases';
import type { Bar, Choice, Power, Question, Turn } from '../game/powers';
import { absentees } from '../game/seats';
import { nextNight, now } from '../game/time';
import { wounded } from '../marks/fates';
import { guarded, rescued } from '../marks/protection';
import { capitalized } from '../wording';
import { isWolfAttack, underAttack } from './attack';
import { bearers, marks } from './mark';

const guardBar: Bar = ({ table, self }, seat) =>
  seat === self && !table.setup.rules.guardSelf ? `${who(seat)} must guard someone else.` : null;

export const guards: Choice = {
  ...marks(guarded, 'guarded', { self: true, bar: guardBar, until: now }),
  id: 'guard',
  label: 'Guard',
  icon: 'shield',
};

export const onlyVictims: Bar = ({ table }, seat) =>
  underAttack(table).includes(seat) ? null : `${who(seat)} was not attacked tonight.`;

export const saves: Choice = {
  ...marks(rescued, 'chose to save', { self: true, bar: onlyVictims, until: now }),
  id: 'save',
  label: 'Save',
  icon: 'heart-plus',
};

export function immune(
  why: string,
  against: (turn: Turn, attack: Attack) => boolean,
  then?: (turn: Turn) => void,
): Power {
  return {
    defense: {
      rank: DEFENSE_RANK.immunity,
      applies: (turn, attack) => attack.target === turn.self && against(turn, attack),
      stop(turn) {
        then?.(turn);
        return why;
      },
    },
  };
}

export const diesANightLate: Power = {
  defense: {
    rank: DEFENSE_RANK.transform,
    applies: ({ self }, attack) => attack.target === self && isWolfAttack(attack),
    stop(turn) {
      const { table, self, role } = turn;
      if (!bearers(table, wounded).includes(self)) addMark(turn, wounded, self, { until: nextNight(table) });
      return `${capitalized(theRole(role))} holds out for one night.`;
    },
  },
};

/** Stops every attack that waits for this player. */
export function reprieve(turn: Turn, seat: number, why: string): void {
  for (const attack of attacksOn(turn.table, seat)) stopAttack(turn, attack, why);
}

export function canStepIn(turn: Turn, use: string): boolean {
  return !hasSpent(turn, use) && !absentees(turn.table).includes(turn.self);
}

interface Intervention extends Omit<Question, 'choices'> {
  rank: number;
  when(turn: Turn, attack: Attack): boolean;
  choice: Choice & { once: string };
}

/** Once a game, the holder is asked before a death goes through. */
export function stepsIn({ rank, when, choice, ...question }: Intervention): Power {
  return {
    defense: { rank, applies: (turn, attack) => when(turn, attack) && canStepIn(turn, choice.once) },
    question: { ...question, choices: [choice] },
  };
}
