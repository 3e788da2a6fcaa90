import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { Database, SqlExecutor, SqlValue } from '../../src/adapters/database';
import { createTaskQueue } from '../../src/utils/createTaskQueue';

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|VACUUM)\b/i.test(sql);
}

/** Runs one statement, and rejects the input that the phone's driver would mishandle silently. */
export function executeWasmStatement(
  connection: WasmDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): unknown[] {
  if (/;\s*\S/.test(sql.replace(/'[^']*'/g, ''))) {
    throw new Error(`Expected a single statement: sql=${sql}`);
  }
  const statement = connection.prepare(sql);
  try {
    if (
      statement.parameterCount !== parameters.length ||
      parameters.some(value => value === undefined)
    ) {
      throw new Error(`Expected ${statement.parameterCount} defined parameters: sql=${sql}`);
    }
    if (parameters.length > 0) {
      statement.bind(parameters);
    }
    // `statement.get({})` would decode the column names again for each row.
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows: unknown[] = [];
    while (statement.step()) {
      rows.push(Object.fromEntries(columnNames.map((name, index) => [name, statement.get(index)])));
    }
    return rows;
  } finally {
    statement.finalize();
  }
}

/** Adds the phone driver's FIFO queue, which a transaction holds until it ends. */
export function createQueuedDatabase(connection: SqlExecutor & Pick<Database, 'open'>): Database {
  const enqueueOperation = createTaskQueue();

  return {
    open: connection.open,
    execute: (sql, parameters) => enqueueOperation(() => connection.execute(sql, parameters)),
    runTransaction: callback =>
      enqueueOperation(async () => {
        await connection.execute('BEGIN');
        try {
          const result = await callback(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // As in the phone's adapter, this opens a transaction where SQLite has already rolled back.
          await connection.execute('SAVEPOINT beforeRollback');
          await connection.execute('ROLLBACK');
          // The phone's driver wraps the error, so `instanceof` must not work here either.
          throw new Error((error as Error).message, { cause: error });
        }
      }),
  };
}
