import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { phrase, type Phrase } from '../messages/phrase';
import { cleanText, isNameless, MAX_NAME_LENGTH, nameKey, nameProblem } from '../names';

/** A person as they are stored, under their id. */
export interface PersonRecord {
  name: string;
  /** Those who were merged into this person. Their games still point to these ids. */
  mergedIds: string[];
}

export interface Group {
  name: string;
  memberIds: string[];
}

export interface Person {
  id: string;
  /** Nobody else has it, so a name at a table says who is playing. */
  name: string;
  /** Every id that a game may know them by, their own first. */
  ids: string[];
}

export interface Directory {
  /** From A to Z. */
  everyone: Person[];
  byId: ReadonlyMap<string, Person>;
  byNameKey: ReadonlyMap<string, Person>;
}

/** "Sam", or else "Sam 2": the first that is free, cut to fit. */
export function freeName(name: string, taken: { has(nameKey: string): boolean }): string {
  let candidate = name;
  for (let number = 2; taken.has(nameKey(candidate)); number++) {
    const suffix = ` ${number}`;
    const stem = [...splitGraphemes(name)].slice(0, MAX_NAME_LENGTH - suffix.length);
    candidate = stem.join('').trimEnd() + suffix;
  }
  return candidate;
}

function withoutAccents(key: string): string {
  return key.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** A restored backup can bring back someone who was merged, or bring in a namesake. */
export function directoryOf(records: ReadonlyMap<string, PersonRecord>): Directory {
  const byId = new Map<string, Person>();
  const byNameKey = new Map<string, Person>();
  const namesakes: Person[] = [];
  const mergersFirst = [...records].sort(
    ([aId, a], [bId, b]) => b.mergedIds.length - a.mergedIds.length || (aId < bId ? -1 : 1),
  );
  for (const [id, { name, mergedIds }] of mergersFirst) {
    if (byId.has(id)) continue;
    const person = { id, name, ids: [id, ...mergedIds.filter((merged) => !byId.has(merged))] };
    for (const own of person.ids) byId.set(own, person);
    const key = nameKey(name);
    if (byNameKey.has(key)) namesakes.push(person);
    else byNameKey.set(key, person);
  }
  for (const person of namesakes) {
    person.name = freeName(person.name, byNameKey);
    byNameKey.set(nameKey(person.name), person);
  }
  const everyone = [...byNameKey]
    .map(([key, person]) => ({ order: withoutAccents(key), person }))
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
    .map(({ person }) => person);
  return { everyone, byId, byNameKey };
}

export function personNamed({ byNameKey }: Directory, name: string): Person | undefined {
  return byNameKey.get(nameKey(name));
}

/** Each once, in this order, without those who have been forgotten. */
export function peopleOf({ byId }: Directory, ids: readonly string[]): Person[] {
  return [...new Set(ids.flatMap((id) => byId.get(id) ?? []))];
}

/** These ids with the person if they lack them, and else without. */
export function toggled(ids: readonly string[], person: Person): string[] {
  const others = ids.filter((id) => !person.ids.includes(id));
  return others.length < ids.length ? others : [...ids, person.id];
}

/** The id of the group that holds most of a table; of two that hold as many, the smaller. */
export function groupOfTable(
  groups: ReadonlyMap<string, Group>,
  tableIds: readonly string[],
  directory: Directory,
): string | null {
  const table = peopleOf(directory, tableIds);
  const [best] = [...groups]
    .map(([id, { memberIds }]) => {
      const members = peopleOf(directory, memberIds);
      return { id, size: members.length, seated: table.filter((person) => members.includes(person)).length };
    })
    .sort((a, b) => b.seated - a.seated || a.size - b.size);
  return best && 2 * best.seated > table.length ? best.id : null;
}

/** Those whose names hold what was typed, whatever its case and accents. */
export function searchPeople(people: readonly Person[], query: string): readonly Person[] {
  const wanted = withoutAccents(nameKey(query));
  return wanted === '' ? people : people.filter(({ name }) => withoutAccents(nameKey(name)).includes(wanted));
}

/** Why no person or group can be called this, or null. */
export function unusableName(raw: string): Phrase | null {
  const name = cleanText(raw);
  return isNameless(name) ? phrase('people.nameMissing') : nameProblem(name, []);
}
