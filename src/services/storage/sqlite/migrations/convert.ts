import type { Sql } from '../database';

/**
 * Null when `convert` throws, so that a damaged row costs only itself: left as it is, it fails the new
 * format's schema when it is read. Keep SQL out of `convert`, as a failing disk must stop the migration.
 */
export function unlessDamaged<T>(convert: () => T): T | null {
  try {
    return convert();
  } catch {
    return null;
  }
}

/** Rewrites the value of each key-value record of one kind. `convert` throws on a damaged one. */
export async function convertRecords(
  sql: Sql,
  kind: string,
  convert: (old: unknown) => unknown,
): Promise<void> {
  const rows = await sql.getAllAsync<{ rowid: number; value: string }>(
    'SELECT rowid, value FROM keyValueRecords WHERE kind = ?',
    [kind],
  );
  for (const { rowid, value } of rows) {
    const converted = unlessDamaged(() => JSON.stringify(convert(JSON.parse(value))));
    if (converted)
      await sql.runAsync('UPDATE keyValueRecords SET value = ? WHERE rowid = ?', [converted, rowid]);
  }
}
