import initSqlJs, { type BindParams, type Database } from 'sql.js';
import { queuedDatabase, type Sql } from '../../src/services/storage/sqlite/database';
import { sqliteRepository } from '../../src/services/storage/sqlite/repository';
import type { Repository } from '../../src/services/storage/types';

/** Sees each statement before it runs, and can throw to make it fail. */
type Watcher = (source: string, params: unknown[]) => void;

/** A SQLite file in memory: empty, or a copy of `bytes`. */
export async function sqliteFile(bytes?: Uint8Array): Promise<Database> {
  return new (await initSqlJs()).Database(bytes && Uint8Array.from(bytes));
}

export const bytesOf = (file: Database) => Buffer.from(file.export());

export function rowsOf<T = Record<string, unknown>>(
  file: Database,
  query: string,
  params: BindParams = [],
): T[] {
  const rows: T[] = [];
  file.each(
    query,
    params,
    (row) => rows.push(row as T),
    () => {},
  );
  return rows;
}

/** The first column of a query's rows. */
export const columnOf = (file: Database, query: string) =>
  rowsOf(file, query).map((row) => Object.values(row)[0]);

/** Real SQLite for Node, behind the calls that the app makes on expo-sqlite. */
export function nodeSql(file: Database, watch: Watcher = () => {}): Sql {
  async function execAsync(source: string): Promise<void> {
    watch(source, []);
    file.run(source);
  }

  return {
    execAsync,
    async runAsync(source, params) {
      watch(source, params);
      file.run(source, params);
    },
    async getAllAsync(source, params) {
      watch(source, params);
      return rowsOf(file, source, params);
    },
    async withTransactionAsync(task) {
      await execAsync('BEGIN');
      try {
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        file.run('ROLLBACK');
        throw error;
      }
    },
  };
}

export function nodeRepository(file: Database, watch?: Watcher): Repository {
  return sqliteRepository(queuedDatabase(async () => nodeSql(file, watch)));
}
