import type { GameContext } from './context';
import type { Fact } from './facts';
import type { Rulebook } from './powers';
import type { EventType, GameEvent, PlayerId } from './record';
import type { Signal } from './signals';
import { PHASE_OF } from './state';

type Heading = [type: EventType, actor: PlayerId | null, target: PlayerId | null];

function subjectOf(signal: Signal): PlayerId | null {
  return 'about' in signal ? ([signal.about].flat()[0] ?? null) : null;
}

function headingOf(fact: Fact, rulebook: Rulebook): Heading {
  switch (fact.kind) {
    case 'answered':
      return [fact.step.kind === 'call' ? 'wake' : 'note', fact.awake[0] ?? null, null];
    case 'attacked':
      return ['target', fact.attack.cause.by, fact.attack.target];
    case 'accused':
      return ['target', null, fact.player];
    case 'accuserNamed':
      return ['target', fact.accuser, fact.player];
    case 'marked': {
      const { kind, cause, bearer } = fact.mark;
      return [rulebook.marks.get(kind)?.protects ? 'protect' : 'ability', cause.by, bearer];
    }
    case 'told':
      return ['inspect', fact.player, subjectOf(fact.signal)];
    case 'died':
      return ['eliminate', fact.death.cause.by, fact.player];
    case 'revived':
      return ['revive', null, fact.player];
    case 'converted':
      return ['ability', fact.cause.by, fact.player];
    case 'asked':
      return ['ability', fact.task.cause.by, fact.task.subject];
    default:
      return ['note', null, 'player' in fact ? fact.player : null];
  }
}

/** The facts that one command recorded, as the events of one action. Its id is its first event's number. */
export function eventsOf({ state: last, recorded, rulebook }: GameContext, createdAt: string): GameEvent[] {
  const actionId = last.count - recorded.length;
  return recorded.map(({ fact, state }, index) => {
    const [type, actor, target] = headingOf(fact, rulebook);
    const { round, stage } = state;
    return {
      seq: actionId + index,
      actionId,
      round,
      phase: PHASE_OF[stage],
      type,
      actor,
      target,
      fact,
      createdAt,
    };
  });
}
