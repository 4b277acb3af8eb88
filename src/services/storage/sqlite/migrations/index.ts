import { NewerFormatError } from '../../types';
import type { Sql } from '../database';
import { toFormat1 } from './format1';
import { toFormat2 } from './format2';

/** Runs inside a transaction, and so starts none. It also runs on empty tables, in a new database. */
export type Migration = (sql: Sql) => Promise<void>;

/** Step N takes the database to format N. A released step never changes. */
export const MIGRATIONS: readonly Migration[] = [toFormat1, toFormat2];

/** All the missing steps share one transaction, so an interruption leaves the old format whole. */
export async function migrate(sql: Sql, steps: readonly Migration[]): Promise<void> {
  const [header] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const format = header?.user_version ?? 0;
  if (format > steps.length) throw new NewerFormatError(`The database has format ${format}`);
  // Before any step rewrites a row: deleted names would otherwise stay readable in the file's free pages.
  await sql.execAsync('PRAGMA secure_delete = ON');
  if (format === steps.length) return;
  await sql.withTransactionAsync(async () => {
    for (const step of steps.slice(format)) await step(sql);
    await sql.execAsync(`PRAGMA user_version = ${steps.length}`);
  });
}

export async function recreateTables(sql: Sql): Promise<void> {
  const tables = await sql.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  for (const { name } of tables) await sql.execAsync(`DROP TABLE "${name}"`);
  for (const step of MIGRATIONS) await step(sql);
}
