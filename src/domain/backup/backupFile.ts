import moment from 'moment';
import { z } from 'zod/v3';
import {
  COUNTED_TABLE_NAMES,
  TABLE_NAMES,
  type Backup,
  type ParsedBackup,
  type RecordCounts,
  type TableName,
} from '../../types/backup';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Rows that are read, validated or inserted between two progress updates. */
export const ROWS_PER_BATCH = 2000;

export const ROW_SEPARATOR = ',\n';

const FORMAT_NAME = 'bekal-backup';

/** The first characters of every backup, which identify one that no longer parses. */
const SIGNATURE = `{"format":"${FORMAT_NAME}"`;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.number().int().positive(),
});

// Rows are validated later and in batches: zod would copy them all in one blocking call.
const tableSchema = z.object({ columns: z.string().array().min(1), rows: z.custom(Array.isArray) });

const contentSchema = z.object({
  createdAt: z.number().int().min(0).max(Date.UTC(9999, 0)),
  tables: z.record(z.unknown()),
});

export interface SerializedTable {
  tableName: TableName;
  columns: string[];
  /** Each batch is one or more JSON arrays, joined by `ROW_SEPARATOR`. */
  rowBatches: string[];
}

export function createBackupFileName(localTimestamp: number): string {
  return `${FORMAT_NAME}-${moment.utc(localTimestamp).format('YYYY-MM-DD-HHmm')}.json`;
}

export function serializeBackup(
  version: number,
  createdAt: number,
  tables: SerializedTable[],
): string {
  const tableParts = tables.flatMap(({ tableName, columns, rowBatches }, tableIndex) => [
    tableIndex === 0 ? '' : ',',
    `\n"${tableName}":{"columns":${JSON.stringify(columns)},"rows":[\n`,
    ...rowBatches.flatMap((batch, index) => (index === 0 ? batch : [ROW_SEPARATOR, batch])),
    ']}',
  ]);
  // Each join copies its text, so the whole file is joined only once.
  return [
    `${SIGNATURE},"version":${version},"createdAt":${createdAt},"tables":{`,
    ...tableParts,
    '}}',
  ].join('');
}

/** Also true for text that ends inside the signature, such as an empty download. */
function hasSignature(text: string): boolean {
  const compactStart = text.slice(0, 100).replace(/\s/g, '');
  return SIGNATURE.startsWith(compactStart.slice(0, SIGNATURE.length));
}

/** Checks the structure of the file, but not the values in its rows. */
export function parseBackup(text: string, latestVersion: number): ParsedBackup {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { refusal: { reason: hasSignature(text) ? 'incomplete' : 'foreign' } };
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return { refusal: { reason: 'foreign' } };
  }
  if (header.data.version > latestVersion) {
    return { refusal: { reason: 'newer' } };
  }
  const content = contentSchema.safeParse(json);
  if (!content.success) {
    return { refusal: { reason: 'incomplete' } };
  }
  const tableName = TABLE_NAMES.find(
    name => !tableSchema.safeParse(content.data.tables[name]).success,
  );
  return tableName
    ? { refusal: { reason: 'invalidRows', tableName } }
    : { backup: content.data as Backup };
}

export function countBackupRows({ tables }: Backup): number {
  return TABLE_NAMES.reduce((rowCount, tableName) => rowCount + tables[tableName].rows.length, 0);
}

export function countBackupRecords({ tables }: Backup): RecordCounts {
  const entries = COUNTED_TABLE_NAMES.map(tableName => [tableName, tables[tableName].rows.length]);
  const deletedAtIndex = tables.notes.columns.indexOf('deletedAt');
  const noteCount = tables.notes.rows.filter(row => !row[deletedAtIndex]).length;
  return { ...Object.fromEntries(entries), notes: noteCount };
}
