import * as v from 'valibot';
import { json, type Schema } from '../schemas/common';
import { noRecords, RECORD_SCHEMAS } from '../schemas/keyValueRecords';
import type {
  Damage,
  KeyValueRecords,
  RecordChange,
  RecordKind,
  RecordsByKind,
  StoredRecords,
} from '../types';
import { putRows, type Sql } from './database';

interface RecordRow<Kind extends RecordKind> {
  kind: Kind;
  /** JSON, because a card's code can hold characters that end a SQLite string. */
  key: string;
  value: string;
}

const RowSchema = v.object({ key: json(v.string()), value: json(v.unknown()) });

function addIfSound<Kind extends RecordKind>(records: RecordsByKind, row: RecordRow<Kind>): boolean {
  const cells = v.safeParse(RowSchema, row);
  if (!cells.success) return false;
  const value = v.safeParse<Schema<KeyValueRecords[Kind]>>(RECORD_SCHEMAS[row.kind], cells.output.value);
  if (!value.success) return false;
  records[row.kind].set(cells.output.key, value.output);
  return true;
}

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export async function readRecords<Kind extends RecordKind>(
  sql: Sql,
  kinds: readonly Kind[],
): Promise<StoredRecords<Kind>> {
  const records = noRecords();
  const damage: Damage[] = [];
  const rows = await sql.getAllAsync<RecordRow<RecordKind>>(
    'SELECT * FROM keyValueRecords WHERE kind IN (SELECT value FROM json_each(?)) ORDER BY rowid',
    [JSON.stringify(kinds)],
  );
  for (const row of rows) if (!addIfSound(records, row)) damage.push({ place: row.kind, key: row.key });
  return { records, damage };
}

export async function writeRecord(sql: Sql, { place: kind, key, value }: RecordChange): Promise<void> {
  if (value === null) {
    await sql.runAsync('DELETE FROM keyValueRecords WHERE kind = ? AND key = ?', [kind, JSON.stringify(key)]);
  } else {
    await putRows(sql, 'keyValueRecords', [{ kind, key: JSON.stringify(key), value: JSON.stringify(value) }]);
  }
}
