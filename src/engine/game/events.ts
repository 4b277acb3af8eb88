import type { Fact } from './facts';
import type { Rulebook } from './powers';
import type { EventType, GameEvent } from './record';
import { PHASE_OF } from './state';
import type { OpenTable } from './table';

type Heading = [type: EventType, actor: number | null, target: number | null];

function headingOf(fact: Fact, rulebook: Rulebook): Heading {
  switch (fact.kind) {
    case 'answered':
      return fact.roleId ? ['wake', fact.awake[0] ?? null, null] : ['note', null, null];
    case 'attacked':
      return ['target', fact.attack.by, fact.attack.target];
    case 'accused':
      return ['target', null, fact.seat];
    case 'marked':
      return [
        rulebook.marks.get(fact.mark.kind)?.protects ? 'protect' : 'ability',
        fact.mark.by,
        fact.mark.seat,
      ];
    case 'told':
      return ['inspect', fact.seat, fact.about];
    case 'died':
      return ['eliminate', fact.death.by, fact.seat];
    case 'revived':
      return ['revive', null, fact.seat];
    case 'changed':
      return ['ability', null, fact.seat];
    case 'asked':
      return ['ability', fact.task.seat, fact.task.subject];
    default:
      return ['note', null, 'seat' in fact ? fact.seat : null];
  }
}

/** The facts recorded at a table, as the events of one action. Its id is its first event's number. */
export function eventsOf(table: OpenTable, createdAt: string): GameEvent[] {
  const actionId = table.state.count - table.recorded.length;
  return table.recorded.map(({ fact, state }, index) => {
    const [type, actor, target] = headingOf(fact, table.rulebook);
    return {
      seq: actionId + index,
      actionId,
      round: state.round,
      phase: PHASE_OF[state.stage],
      type,
      actor,
      target,
      fact,
      createdAt,
    };
  });
}
