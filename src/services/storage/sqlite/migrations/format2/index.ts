import type { Sql } from '../../database';
import { renameKeyValueTable } from './keyValueRecords';

export async function toFormat2(sql: Sql): Promise<void> {
  await renameKeyValueTable(sql);
}
