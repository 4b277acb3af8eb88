// Tables as pages of JSON. They and their columns are asked of SQLite, so a backup can't miss a new one.
import * as v from 'valibot';
import { json, strings } from '../storage/schemas/common';
import type { Cell, Row, Sql } from '../storage/sqlite/database';
import { LONGEST_PIECE, type Piece, type PieceWriter } from './pieces';
import { BackupRefused, type Progress } from './types';

const PAGE_ROWS = 500;

interface SqlTable {
  name: string;
  columns: string[];
  /** The columns that keep its rows in order. */
  keys: string[];
}

async function tablesOf(sql: Sql): Promise<SqlTable[]> {
  const listed = await sql.getAllAsync<{ name: string; wr: number }>(
    "SELECT name, wr FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY name",
    [],
  );
  const tables: SqlTable[] = [];
  for (const { name, wr: withoutRowid } of listed) {
    const named = async (clause: string): Promise<string[]> =>
      (
        await sql.getAllAsync<{ name: string }>(`SELECT name FROM pragma_table_info(?) ${clause}`, [name])
      ).map((column) => column.name);
    const keys = withoutRowid ? await named('WHERE pk ORDER BY pk') : ['rowid'];
    tables.push({ name, columns: await named('ORDER BY cid'), keys });
  }
  return tables;
}

/** Up to `size` rows from the key `from` on, and the key of the row after them. */
async function readPage(
  sql: Sql,
  table: SqlTable,
  from: Cell[],
  size: number,
): Promise<{ text: string | null; count: number; next: Cell[] | undefined }> {
  const { name, columns, keys } = table;
  const onward = from.length > 0 ? `WHERE (${keys.join()}) >= (${from.map(() => '?').join()})` : '';
  const source = `FROM "${name}" ${onward} ORDER BY ${keys.join()}`;
  // JSON can't hold a blob, and only damage makes one.
  const cells = columns.map((column) => `iif(typeof("${column}") = 'blob', '', "${column}")`);
  const [page] = await sql.getAllAsync<{ rows: string; count: number }>(
    `SELECT json_group_array(json_array(${cells.join()})) AS rows, count(*) AS count
    FROM (SELECT * ${source} LIMIT ${size})`,
    from,
  );
  const text = `{"table":"${name}","columns":${JSON.stringify(columns)},"rows":${page?.rows}}`;
  const fits = text.length <= LONGEST_PIECE;
  if (!fits && size > 1) return readPage(sql, table, from, Math.ceil(size / 2));
  const [next] = await sql.getAllAsync<Row>(`SELECT ${keys.join()} ${source} LIMIT 1 OFFSET ${size}`, from);
  // No sound row comes near to filling a piece alone.
  return { text: fits ? text : null, count: page?.count ?? 0, next: next && Object.values(next) };
}

/** Gives the number of pages. */
export async function writePages(sql: Sql, writer: PieceWriter, progress: Progress): Promise<number> {
  const tables = await tablesOf(sql);
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM "${name}")`);
  const [all] = await sql.getAllAsync<{ count: number }>(`SELECT ${counts.join(' + ')} AS count`, []);
  let pages = 0;
  let rows = 0;
  for (const table of tables) {
    let from: Cell[] | undefined = [];
    while (from) {
      const { text, count, next } = await readPage(sql, table, from, PAGE_ROWS);
      if (text !== null) {
        await writer.add(text);
        pages += 1;
      }
      from = next;
      rows += count;
      progress(rows / (all?.count || 1));
    }
  }
  return pages;
}

const PageSchema = json(
  v.object({ table: v.string(), columns: strings, rows: v.array(v.custom(Array.isArray)) }),
);

/** Fills empty tables of the pages' own format. A name in a page is only compared, and never enters SQL. */
export async function loadPages(sql: Sql, pages: readonly Piece[], progress: Progress): Promise<void> {
  const tables = await tablesOf(sql);
  for (const [at, read] of pages.entries()) {
    const page = v.safeParse(PageSchema, await read(), { abortEarly: true });
    if (!page.success) throw new BackupRefused('edited');
    const table = tables.find(({ name }) => name === page.output.table);
    if (!table || table.columns.join() !== page.output.columns.join()) throw new BackupRefused('edited');
    // A row that a table won't take is missed when its record is read, like any other damage.
    await sql.runAsync(
      `INSERT OR IGNORE INTO "${table.name}" ("${table.columns.join('","')}")
      SELECT ${table.columns.map((_, column) => `value ->> ${column}`).join()} FROM json_each(?)`,
      [JSON.stringify(page.output.rows)],
    );
    progress((at + 1) / pages.length);
  }
}
