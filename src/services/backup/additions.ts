// What a backup adds to a phone. Where both have a record, the phone's stays.
import type { Deck } from '../../data/types';
import { roleKey, withoutPin } from '../../engine/catalog';
import { copyName } from '../../engine/deck';
import { nameKey } from '../../engine/names';
import { directoryOf, freeName, personNamed } from '../../engine/people';
import { DEFAULT_SETTINGS, type Settings } from '../storage/settings';
import { RECORD_KINDS } from '../storage/sqlite/keyValueRecords';
import type { RecordsByKind } from '../storage/types';
import { words } from '../words';
import type { Holdings } from './holdings';

/** What became of the backup's games, on which other records depend. */
export interface GamesOutcome {
  addedIds: ReadonlySet<string>;
  /** The ids of the people who sit in a game: on the phone before, in the backup, and on the phone now. */
  seated: Record<'before' | 'inBackup' | 'now', ReadonlySet<string>>;
}

/** Gives a name back as it is, unless the phone has it. */
function renamer(
  [onPhone, arriving]: [string[], string[]],
  rename: (name: string, taken: string[]) => string,
  keyOf = nameKey,
): (name: string) => string {
  const inUse = new Set(onPhone.map(keyOf));
  const taken = [...onPhone, ...arriving];
  return (name) => {
    if (!inUse.has(keyOf(name))) return name;
    const free = rename(name, taken);
    taken.push(free);
    return free;
  };
}

const numbered = (name: string, taken: string[]): string => freeName(name, new Set(taken.map(nameKey)));
const namesOf = (things: Iterable<{ name: string }>): string[] => [...things].map(({ name }) => name);

function addedDecks(phone: Holdings, backup: Holdings): Deck[] {
  const identity = ({ name, roleIds }: Deck): string => [nameKey(name), ...[...roleIds].sort()].join('\n');
  const known = new Set(phone.decks.flatMap((deck) => [deck.id, identity(deck)]));
  const arriving = backup.decks.filter((deck) => !known.has(deck.id) && !known.has(identity(deck)));
  const free = renamer([namesOf(phone.decks), namesOf(arriving)], (name, taken) =>
    copyName(name, taken, words),
  );
  return arriving.map((deck) =>
    deck.requiredRoleIds
      .filter((id) => phone.records.customRoles.get(id)?.retired)
      .reduce(withoutPin, { ...deck, name: free(deck.name) }),
  );
}

type CustomRoles = RecordsByKind['customRoles'];

function withFreeRoleNames(arriving: CustomRoles, onPhone: CustomRoles): CustomRoles {
  const offered = (roles: CustomRoles): string[] =>
    [...roles.values()].flatMap(({ role, retired }) => (retired ? [] : role.name));
  const free = renamer([offered(onPhone), offered(arriving)], numbered, roleKey);
  return new Map(
    [...arriving].map(([id, { role, retired }]) => [
      id,
      { role: retired ? role : { ...role, name: free(role.name) }, retired },
    ]),
  );
}

type Groups = RecordsByKind['groups'];

function withFreeGroupNames(arriving: Groups, onPhone: Groups): Groups {
  const free = renamer([namesOf(onPhone.values()), namesOf(arriving.values())], numbered);
  return new Map([...arriving].map(([id, group]) => [id, { ...group, name: free(group.name) }]));
}

type People = RecordsByKind['people'];

/** New people, and those of the phone who gain the ids that the backup's games know them by. */
function addedPeople(onPhone: People, inBackup: People, { seated }: GamesOutcome): People {
  const [here, there] = [directoryOf(onPhone), directoryOf(inBackup)];
  const free = renamer([namesOf(here.everyone), namesOf(there.everyone)], numbered);
  const added: People = new Map();
  for (const { id, name, ids } of there.everyone) {
    const sitsIn = (games: ReadonlySet<string>): boolean => ids.some((own) => games.has(own));
    // A name says who is playing, unless the two have been known side by side.
    const namesake = personNamed(here, name);
    const areTwo = sitsIn(seated.before) || namesake?.ids.some((own) => there.byId.has(own));
    const [known = areTwo ? undefined : namesake] = ids.flatMap((own) => here.byId.get(own) ?? []);
    const kept = known && (added.get(known.id) ?? onPhone.get(known.id));
    const newIds = ids.filter((own) => !here.byId.has(own));
    const wasErased = sitsIn(seated.inBackup) && !sitsIn(seated.now);
    if (known && kept) {
      if (newIds.length > 0) added.set(known.id, { ...kept, mergedIds: [...kept.mergedIds, ...newIds] });
    } else if (!wasErased) added.set(id, { ...inBackup.get(id), name: free(name), mergedIds: ids.slice(1) });
  }
  return added;
}

/** A kind of record that has no rule here is added under each key that the phone lacks. */
export function additions(
  phone: Holdings,
  backup: Holdings & { savedAt: number },
  games: GamesOutcome,
): Pick<Holdings, 'decks' | 'records'> {
  const missing = Object.fromEntries(
    RECORD_KINDS.map((kind) => [
      kind,
      new Map<string, unknown>([...backup.records[kind]].filter(([key]) => !phone.records[kind].has(key))),
    ]),
  ) as RecordsByKind;
  const hasPlayedSince = phone.games.some(({ startedAt }) => Date.parse(startedAt) > backup.savedAt);
  return {
    decks: addedDecks(phone, backup),
    records: {
      ...missing,
      customRoles: withFreeRoleNames(missing.customRoles, phone.records.customRoles),
      groups: withFreeGroupNames(missing.groups, phone.records.groups),
      people: addedPeople(phone.records.people, backup.records.people, games),
      seating: hasPlayedSince ? new Map() : missing.seating,
      viewpoints: new Map([...missing.viewpoints].filter(([gameId]) => games.addedIds.has(gameId))),
      reported: new Map(),
    },
  };
}

/** The backup's settings that differ, where the phone has kept the default. */
export function addedSettings(phone: Settings, backup: Settings): Partial<Settings> {
  const isDefault = (settings: Settings, key: string): boolean =>
    JSON.stringify(settings[key as keyof Settings]) ===
    JSON.stringify(DEFAULT_SETTINGS[key as keyof Settings]);
  return Object.fromEntries(
    Object.entries(backup).filter(([key]) => isDefault(phone, key) && !isDefault(backup, key)),
  );
}
