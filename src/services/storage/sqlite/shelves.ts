import * as v from 'valibot';
import { json, SHELF_SCHEMAS, type Schema } from '../schemas';
import { emptyShelves } from '../shelves';
import type { Damage, Library, Shelf, ShelfChange, Shelves } from '../types';
import { putRows, type Sql } from './database';

interface ShelfRow<S extends Shelf> {
  shelf: S;
  /** JSON, because a card's code can hold characters that end a SQLite string. */
  key: string;
  value: string;
}

const KeySchema = json(v.string());

function shelve<S extends Shelf>(shelves: Library['shelves'], row: ShelfRow<S>): boolean {
  const key = v.safeParse(KeySchema, row.key);
  const value = v.safeParse<Schema<Shelves[S]>>(SHELF_SCHEMAS[row.shelf], row.value);
  if (!key.success || !value.success) return false;
  shelves[row.shelf].set(key.output, value.output);
  return true;
}

export async function readShelves(sql: Sql): Promise<Pick<Library, 'shelves' | 'damage'>> {
  const shelves = emptyShelves();
  const damage: Damage[] = [];
  const rows = await sql.getAllAsync<ShelfRow<Shelf>>(
    'SELECT * FROM shelves WHERE shelf IN (SELECT value FROM json_each(?)) ORDER BY rowid',
    [JSON.stringify(Object.keys(shelves))],
  );
  for (const row of rows) if (!shelve(shelves, row)) damage.push({ place: row.shelf, key: row.key });
  return { shelves, damage };
}

export async function writeShelf(sql: Sql, { place: shelf, key, value }: ShelfChange): Promise<void> {
  if (value === null) {
    await sql.runAsync('DELETE FROM shelves WHERE shelf = ? AND key = ?', [shelf, JSON.stringify(key)]);
  } else {
    await putRows(sql, 'shelves', [{ shelf, key: JSON.stringify(key), value: JSON.stringify(value) }]);
  }
}
