import type { SqlValue } from '../adapters/database';

/** Every table of the schema, each after the tables that it references. */
export const TABLE_NAMES = [
  'settings',
  'notes',
  'wallets',
  'categories',
  'transactions',
  'merchants',
  'budgets',
  'reminders',
  'billSkips',
  'splits',
  'scans',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

/** The tables whose row counts the user sees before a backup, a restore or an erase. */
export const COUNTED_TABLE_NAMES = [
  'notes',
  'transactions',
  'wallets',
  'reminders',
  'splits',
  'scans',
] as const satisfies TableName[];

export type CountedTableName = (typeof COUNTED_TABLE_NAMES)[number];

/** Notes in "Recently deleted" are backed up, but not counted. */
export type RecordCounts = Record<CountedTableName, number>;

export interface ColumnDefinition {
  name: string;
  type: 'INTEGER' | 'REAL' | 'TEXT';
}

export interface BackupTable {
  columns: string[];
  /** Each row holds one value for each of `columns`. */
  rows: SqlValue[][];
}

export interface Backup {
  createdAt: number;
  tables: Record<TableName, BackupTable>;
}

/** Why a file cannot be restored. */
export type RestoreRefusal =
  | { reason: 'tooLarge' | 'foreign' | 'incomplete' | 'newer' }
  | { reason: 'invalidRows'; tableName: TableName };

export type ParsedBackup = { backup: Backup } | { refusal: RestoreRefusal };
