import { withSoundReferences } from '../storage/schemas/references';
import type { Sql } from '../storage/sqlite/database';
import { readLibrary } from '../storage/sqlite/repository';
import { readRecords } from '../storage/sqlite/keyValueRecords';
import type { Library, RecordKind, RecordsByKind } from '../storage/types';

/** All that can be read of a database, but for the insides of its games. */
export interface Holdings extends Library {
  records: RecordsByKind;
  games: { id: string; startedAt: string; playedAt: string }[];
}

/** What a moderator would know of. */
export type Thing = 'decks' | 'games' | 'faces' | Exclude<RecordKind, 'viewpoints' | 'reported'>;
export type Contents = Partial<Record<Thing, number>>;

export async function readHoldings(sql: Sql): Promise<Holdings> {
  const library = withSoundReferences(await readLibrary(sql));
  const { records, damage } = await readRecords(sql, ['people']);
  return {
    ...library,
    records: { ...library.records, people: records.people },
    damage: [...library.damage, ...damage],
    games: await sql.getAllAsync('SELECT id, startedAt, playedAt FROM games ORDER BY rowid', []),
  };
}

export function contentsOf({ decks, records }: Pick<Holdings, 'decks' | 'records'>): Contents {
  const { viewpoints: _viewpoints, reported: _reported, customRoles, ...others } = records;
  return {
    ...Object.fromEntries(Object.entries(others).map(([kind, { size }]) => [kind, size])),
    decks: decks.length,
    customRoles: [...customRoles.values()].filter(({ retired }) => !retired).length,
  };
}
