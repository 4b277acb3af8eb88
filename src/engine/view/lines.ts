import { roleOf } from '../../data/catalog';
import type { Fact, Line } from '../game/facts';
import type { Game } from '../game/history';
import { withNames } from '../game/phrases';
import type { SecretLine } from './types';

const ICONS: Partial<Record<Fact['kind'], string>> = {
  accused: 'hand-pointing-right',
  attacked: 'gavel',
  clock: 'timer-sand-complete',
  died: 'skull',
  ended: 'trophy',
  revived: 'heart-pulse',
  verdict: 'hand-heart',
};

export function lineView({ state, roles }: Game, line: Line & { kind?: Fact['kind'] }): SecretLine {
  const role = line.roleId ? roleOf(roles, line.roleId) : null;
  return {
    icon: line.icon ?? role?.icon ?? (line.kind && ICONS[line.kind]) ?? 'note-text',
    team: role?.team ?? null,
    text: withNames(state, line.text),
    outcome: line.outcome ? withNames(state, line.outcome) : null,
  };
}

export function hasWords(fact: Fact): fact is Fact & Line {
  return fact.text !== undefined;
}

/** An attack is told again with its result, so a story needs only that. */
export function isResult(fact: Fact): fact is Fact & Line {
  return hasWords(fact) && fact.kind !== 'attacked' && fact.kind !== 'answered';
}
