import type { Database } from 'better-sqlite3';
import { queuedDatabase, type Sql } from '../../src/services/storage/sqlite/database';
import { sqliteRepository } from '../../src/services/storage/sqlite/repository';
import type { Repository } from '../../src/services/storage/types';

/** Sees each statement before it runs, and can throw to make it fail. */
type Watcher = (source: string, params: unknown[]) => void;

/** Real SQLite for Node, behind the calls that the app makes on expo-sqlite. */
export function nodeSql(file: Database, watch: Watcher = () => {}): Sql {
  async function execAsync(source: string): Promise<void> {
    watch(source, []);
    file.exec(source);
  }

  return {
    execAsync,
    async runAsync(source, params) {
      watch(source, params);
      return file.prepare(source).run(params);
    },
    async getAllAsync<T>(source: string, params: unknown[]) {
      watch(source, params);
      return file.prepare<unknown[], T>(source).all(params);
    },
    async withTransactionAsync(task) {
      await execAsync('BEGIN');
      try {
        await task();
        await execAsync('COMMIT');
      } finally {
        if (file.inTransaction) file.exec('ROLLBACK');
      }
    },
  };
}

export function nodeRepository(file: Database, watch?: Watcher): Repository {
  return sqliteRepository(queuedDatabase(async () => nodeSql(file, watch)));
}
