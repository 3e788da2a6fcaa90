import chunk from 'lodash-es/chunk';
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

/** Keeps a multi-row INSERT of the widest table below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

function toSqlValue(value: SqlValue | boolean = null): SqlValue {
  if (typeof value === 'string') {
    // The native driver ends text at the first NUL, which would drop the rest of the value.
    return value.replaceAll('\0', '');
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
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

function buildInsert(table: string, rows: ColumnValues[]): SqlFragment {
  const columns = Object.keys(rows[0] ?? {});
  const tuples = Array(rows.length).fill(`(${createPlaceholders(columns.length)})`);
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples.join(', ')}`,
    parameters: rows.flatMap(row => columns.map(column => toSqlValue(row[column]))),
  };
}

/** Inserts rows that all have the same columns. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: ColumnValues[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    const { sql, parameters } = buildInsert(table, batch);
    await executor.execute(sql, parameters);
  }
}

/** Inserts `values` with `initialValues`, or updates only `values` when a row has that id. */
export async function upsertRow(
  executor: SqlExecutor,
  table: string,
  values: ColumnValues & { id: string },
  initialValues: ColumnValues = {},
): Promise<void> {
  const { sql, parameters } = buildInsert(table, [{ ...values, ...initialValues }]);
  const assignments = Object.keys(values)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  await executor.execute(
    `${sql} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    parameters,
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
