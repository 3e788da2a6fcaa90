/** The rules for restored rows that the schema's own constraints do not enforce. */
import { z } from 'zod/v3';
import type { SqlValue } from '../../adapters/database';
import type { Backup, ColumnDefinition, TableName } from '../../types/backup';
import type { ChecklistItem } from '../../types/note';
import { splitItemsSchema, splitPeopleSchema, splitSharesSchema } from '../splitSchemas';

type Validator = (value: unknown) => boolean;

/** Over 30,000 years: beyond every date picker, and well inside the range of `Date`. */
const MAX_TIMESTAMP = 1e15;
const MAX_UTC_OFFSET_MINUTES = 24 * 60;

const checklistItemsSchema: z.ZodType<ChecklistItem[]> = z
  .object({
    id: z.string(),
    text: z.string(),
    done: z.boolean(),
    price: z.number().int().safe().nullable(),
    expenseId: z.string().nullable(),
  })
  .array();

/** The schema of each column that holds JSON text, by "table.column". */
export const JSON_COLUMN_SCHEMAS: Record<string, z.ZodTypeAny> = {
  'notes.items': checklistItemsSchema,
  'reminders.billCarriedDates': z.string().date().array(),
  'splits.people': splitPeopleSchema,
  'splits.items': splitItemsSchema,
  'splits.shares': splitSharesSchema,
};

const TYPE_VALIDATORS: Record<ColumnDefinition['type'], Validator> = {
  INTEGER: Number.isSafeInteger,
  REAL: Number.isFinite,
  TEXT: value => typeof value === 'string',
};

/** Screens assume that these rows exist, and the app never deletes the last of each. */
const REQUIRED_ROWS: { tableName: TableName; column: string; value: SqlValue }[] = [
  { tableName: 'settings', column: 'id', value: 1 },
  { tableName: 'wallets', column: 'archived', value: 0 },
  { tableName: 'categories', column: 'kind', value: 'expense' },
  { tableName: 'categories', column: 'kind', value: 'income' },
];

function isJsonValid(text: string, schema: z.ZodTypeAny): boolean {
  try {
    return schema.safeParse(JSON.parse(text)).success;
  } catch {
    return false;
  }
}

function createRangeValidator(maxMagnitude: number): Validator {
  return value => Number.isInteger(value) && Math.abs(value as number) <= maxMagnitude;
}

function createValueValidator(tableName: TableName, { name, type }: ColumnDefinition): Validator {
  const jsonSchema = JSON_COLUMN_SCHEMAS[`${tableName}.${name}`];
  if (jsonSchema) {
    return value => typeof value === 'string' && isJsonValid(value, jsonSchema);
  }
  if (name === 'color') {
    return value => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value);
  }
  if (name === 'utcOffsetMinutes') {
    return createRangeValidator(MAX_UTC_OFFSET_MINUTES);
  }
  return name.endsWith('At') ? createRangeValidator(MAX_TIMESTAMP) : TYPE_VALIDATORS[type];
}

/** Returns the validator of rows that hold `columns`, or null when the table lacks one of them. */
export function createRowValidator(
  tableName: TableName,
  definitions: ColumnDefinition[],
  columns: string[],
): Validator | null {
  const validators: Validator[] = [];
  for (const column of columns) {
    const definition = definitions.find(({ name }) => name === column);
    if (!definition) {
      return null;
    }
    validators.push(createValueValidator(tableName, definition));
  }
  return row =>
    Array.isArray(row) &&
    row.length === validators.length &&
    validators.every((isValid, index) => row[index] === null || isValid(row[index]));
}

export function findTableWithoutRequiredRow({ tables }: Backup): TableName | undefined {
  return REQUIRED_ROWS.find(({ tableName, column, value }) => {
    const columnIndex = tables[tableName].columns.indexOf(column);
    return !tables[tableName].rows.some(row => row[columnIndex] === value);
  })?.tableName;
}
