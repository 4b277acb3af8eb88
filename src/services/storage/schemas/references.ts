import { indexRoles } from '../../../data/catalog';
import { deckBalance } from '../../../engine/deck';
import { SINGLETON_KEY, type KeyValueRecords, type Library, type RecordsByKind } from '../types';
import { roleIdsOfSeating } from './seating';

/** A record that names a role which doesn't exist is damaged too, since no screen could draw it. */
export function withSoundReferences(library: Library): Library {
  const damage = [...library.damage];

  function sound<Kind extends keyof Library['records']>(
    place: Kind,
    isSound: (record: KeyValueRecords[Kind], key: string) => boolean,
  ): Map<string, KeyValueRecords[Kind]> {
    const kept = new Map<string, KeyValueRecords[Kind]>();
    for (const [key, record] of library.records[place] as RecordsByKind[Kind]) {
      if (isSound(record, key)) kept.set(key, record);
      else damage.push({ place, key });
    }
    return kept;
  }

  const customRoles = sound('customRoles', ({ role }, key) => role.id === key);
  const index = indexRoles([...customRoles.values()].map(({ role }) => role));
  const isKnown = (roleId: string): boolean => index.has(roleId);
  const decks = library.decks.flatMap((deck) => {
    if (deck.roleIds.every(isKnown) && deck.requiredRoleIds.every(isKnown))
      return { ...deck, balance: deckBalance(deck.roleIds, index) };
    damage.push({ place: 'decks', key: deck.id });
    return [];
  });
  const records = {
    ...library.records,
    customRoles,
    box: sound('box', (_, roleId) => isKnown(roleId)),
    taughtCards: sound('taughtCards', isKnown),
    seating: sound(
      'seating',
      (seating, key) => key === SINGLETON_KEY && roleIdsOfSeating(seating).every(isKnown),
    ),
  };
  return { ...library, decks, records, damage };
}
