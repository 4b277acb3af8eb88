import type { Fact } from '../game/facts';
import type { GameRecord } from '../game/record';
import type { Person } from './directory';

/** The game with this person's seat counted for someone else, or for nobody. It keeps the name that it was played under. */
export function playedBy(
  { setup, events, draft }: GameRecord,
  person: Pick<Person, 'ids'>,
  personId: string | null,
): GameRecord {
  function moved<Naming extends { personId?: string | null }>(naming: Naming): Naming {
    return person.ids.includes(naming.personId ?? '') ? { ...naming, personId } : naming;
  }

  function movedIn(fact: Fact): Fact {
    if (fact.kind === 'joined') return { ...fact, newcomer: moved(fact.newcomer) };
    return fact.kind === 'renamed' ? moved(fact) : fact;
  }

  return {
    setup: { ...setup, seats: setup.seats.map(moved) },
    events: events.map((event) => ({ ...event, fact: movedIn(event.fact) })),
    draft,
  };
}
