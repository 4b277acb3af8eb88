import pLimit from 'p-limit';

export type Cell = string | number | null;
export type Row = Record<string, Cell>;

/** The part of expo-sqlite's database that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: (Cell | Uint8Array)[]): Promise<unknown>;
  getAllAsync<T>(source: string, params: Cell[]): Promise<T[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type Reader = Pick<Sql, 'getAllAsync'>;

/** Runs `work` when all earlier work has ended. Calling it from inside `work` would wait forever. */
export type Database<Access = Sql> = <T>(work: (sql: Access) => Promise<T>) => Promise<T>;

/** One queue for one connection, because expo-sqlite's transactions break when they overlap. */
export function queuedDatabase(connect: () => Promise<Sql>): Database {
  const inTurn = pLimit(1);
  let connection: Sql | undefined;
  return (work) =>
    inTurn(async () => {
      connection ??= await connect();
      return work(connection);
    });
}

/** Asks each question once, for as long as `answers` is not cleared. Callers share the rows, and must not change them. */
export function remembering(sql: Reader, answers: Map<string, unknown[]>): Reader {
  return {
    async getAllAsync<T>(source: string, params: Cell[]) {
      const question = source + JSON.stringify(params);
      if (!answers.has(question)) answers.set(question, await sql.getAllAsync(source, params));
      return answers.get(question) as T[];
    },
  };
}

/** Writes any number of rows in one statement, since each statement is a trip to another thread. */
export async function putRows(sql: Sql, table: string, rows: readonly Row[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const cells = columns.map((_, at) => `value ->> ${at}`);
  await sql.runAsync(`REPLACE INTO ${table} (${columns.join()}) SELECT ${cells.join()} FROM json_each(?)`, [
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  ]);
}
