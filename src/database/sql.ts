import type { SqlExecutor, SqlValue } from '../adapters/database';

/** A model as SQLite returns it, with each boolean as 0 or 1. */
export type SqlRow<Model> = {
  [Key in keyof Model]: Model[Key] extends boolean ? number : Model[Key];
};

/** Values by column name. Table and column names come from source code, never from user input. */
export type ColumnValues = Record<string, SqlValue | boolean>;

/** A piece of SQL with the values of its placeholders. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

function toSqlValue(value: SqlValue | boolean = null): SqlValue {
  if (typeof value === 'string') {
    // The native driver ends text at the first NUL, which would drop the rest of the value.
    return value.replaceAll('\0', '');
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Joins conditions with AND. An empty list matches every row. */
export function joinConditions(conditions: SqlFragment[]): SqlFragment {
  return {
    sql: conditions.map(condition => `(${condition.sql})`).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

/** Runs a query that always yields a row, such as an aggregate. */
export async function selectRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await executor.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Query returned no row: sql=${sql}`);
  }
  return row;
}

/**
 * Builds a SELECT that yields `rows`. They are one JSON parameter, because the native driver
 * converts each parameter separately, on the JavaScript thread.
 */
export function buildRowSource(columns: string[], rows: unknown[][]): SqlFragment {
  const values = columns.map((_column, index) => `cells ->> ${index}`);
  return {
    // Without MATERIALIZED, SQLite serializes and parses a row again for each of its columns.
    sql: `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
      SELECT ${values.join(', ')} FROM batch`,
    parameters: [JSON.stringify(rows)],
  };
}

/** Inserts rows that all have the same columns, in one statement. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: ColumnValues[],
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const { sql, parameters } = buildRowSource(
    columns,
    rows.map(row => columns.map(column => toSqlValue(row[column]))),
  );
  await executor.execute(`INSERT INTO ${table} (${columns.join(', ')}) ${sql}`, parameters);
}

/** Inserts `values` with `initialValues`, or updates only `values` when a row has that id. */
export async function upsertRow(
  executor: SqlExecutor,
  table: string,
  values: ColumnValues & { id: string },
  initialValues: ColumnValues = {},
): Promise<void> {
  const row = { ...values, ...initialValues };
  const columns = Object.keys(row);
  const assignments = Object.keys(values)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  await executor.execute(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row).map(toSqlValue),
  );
}

export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: string | number,
  values: ColumnValues,
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  await executor.execute(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(values).map(toSqlValue),
    id,
  ]);
}
