import type { RoleIndex } from '../data/catalog';
import { counted, listOf } from '../engine/wording';
import { toast } from '../services/feedback/toast';
import { saveChange } from '../services/storage/saveQueue';
import { roleIdsOfSeating } from '../services/storage/schemas/seating';
import type { Damage, Library } from '../services/storage/types';

const NOUNS: [place: Damage['place'], one: string, many: string][] = [
  ['decks', 'deck', 'decks'],
  ['customRoles', 'custom role', 'custom roles'],
  ['taughtCards', 'taught card', 'taught cards'],
  ['box', 'card limit', 'card limits'],
  ['pastNames', 'list of past names', 'lists of past names'],
  ['seating', 'unfinished setup', 'unfinished setups'],
];

/** A record that names a role which no longer exists is damaged too, since no screen could draw it. */
export function withKnownRoles(library: Library, index: RoleIndex): Library {
  const damage = [...library.damage];

  function isSound(place: Damage['place'], key: string, roleIds: string[]): boolean {
    const known = roleIds.every((id) => index.has(id));
    if (!known) damage.push({ place, key });
    return known;
  }

  const decks = library.decks.filter((deck) =>
    isSound('decks', deck.id, [...deck.roleIds, ...deck.requiredRoleIds]),
  );
  const taughtCards = [...library.records.taughtCards].filter(([code, id]) =>
    isSound('taughtCards', code, [id]),
  );
  const seating = [...library.records.seating].filter(([key, setUp]) =>
    isSound('seating', key, roleIdsOfSeating(setUp)),
  );
  const records = { ...library.records, taughtCards: new Map(taughtCards), seating: new Map(seating) };
  return { ...library, decks, records, damage };
}

/** Tells of each damaged row once. The row itself is left as it is. */
export function reportDamage({ damage, records }: Library): void {
  const keyOf = ({ place, key }: Damage): string => `${place}/${key}`;
  const news = damage.filter((row) => !records.reported.has(keyOf(row)));
  const losses = NOUNS.flatMap(([place, one, many]) => {
    const count = news.filter((row) => row.place === place).length;
    return count > 0 ? counted(count, one, many) : [];
  });
  if (losses.length === 0) return;
  toast.warning('Some saved data is damaged', `Could not read ${listOf(losses)}. Everything else is fine.`);
  for (const row of news) saveChange({ place: 'reported', key: keyOf(row), value: true });
}
