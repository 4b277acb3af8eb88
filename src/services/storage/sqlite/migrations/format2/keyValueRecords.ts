import type { Sql } from '../../database';

export function renameKeyValueTable(sql: Sql): Promise<void> {
  return sql.execAsync(`
    ALTER TABLE shelves RENAME TO keyValueRecords;
    ALTER TABLE keyValueRecords RENAME COLUMN shelf TO kind;`);
}
