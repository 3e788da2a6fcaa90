import type { Category, CategoryKind } from './category';
import type { LocalRange, TransactionSummary, TransactionType } from './transaction';

export const CSV_SEPARATORS = ['comma', 'semicolon'] as const;
export type CsvSeparator = (typeof CSV_SEPARATORS)[number];

/** The values of one exported or imported row. */
export type CsvTransaction = Pick<
  TransactionSummary,
  'type' | 'amount' | 'localOccurredAt' | 'walletName' | 'toWalletName' | 'categoryName' | 'note'
>;

/** What a column can hold, in the order of the review. */
export const CSV_FIELDS = [
  'date',
  'time',
  'type',
  'amount',
  'income',
  'expense',
  'transferAmount',
  'currency',
  'wallet',
  'toWallet',
  'category',
  'note',
  'extraNote',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** Column index by field. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

export interface CsvRecord {
  /** The line on which the record starts, counted from 1. */
  lineNumber: number;
  cells: string[];
  hasLineEnd: boolean;
}

export interface CsvTable {
  columnNames: string[];
  /** The non-blank records below the header. */
  records: CsvRecord[];
}

export interface CsvRefusal {
  refusalCause:
    | 'tooLarge'
    | 'tooManyRows'
    | 'tooManyColumns'
    | 'workbook'
    | 'json'
    | 'notCsv'
    | 'encoding'
    | 'empty'
    | 'noHeader'
    | 'noRows'
    | 'unclosedQuote';
  lineNumber?: number;
}

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What the user can change in the review. */
export interface ImportOptions {
  mapping: ColumnMapping;
  /** The wallet of rows that name none. */
  defaultWalletName: string;
  /** Rows that state any other currency are skipped. */
  currencyCode: string;
  /** Whether a row with a blank date takes the date of the row above. */
  isDateFilledDown: boolean;
  /** Overrides the detected order. */
  dateOrder?: DateOrder;
  /** The year of the first date that states none. */
  year?: number;
  /** Overrides the detected type of a positive amount in a row that states no type. */
  positiveType?: CategoryKind;
}

/** A file-wide convention. `value` is null when neither the file nor the user has decided it. */
export interface Convention<Value> {
  value: Value | null;
  /** A cell whose meaning depends on `value`. */
  exampleText: string;
}

/** `value` is the year of `exampleText`. */
export interface YearConvention extends Convention<number> {
  /** The year of each yearless date minus `value`, which is not 0 across New Year. */
  offsetsByCellText: Map<string, number>;
}

/** Each convention is null when no row depends on it. */
export interface FileConventions {
  dateOrder: Convention<DateOrder> | null;
  year: YearConvention | null;
  positiveType: Convention<CategoryKind> | null;
}

export type SkipCause =
  | 'summaryRow'
  | 'extraCells'
  | 'truncatedRow'
  | 'missingDate'
  | 'invalidDate'
  | 'unknownYear'
  | 'invalidTime'
  | 'missingAmount'
  | 'invalidAmount'
  | 'amountTooLarge'
  | 'twoAmounts'
  | 'unexpectedSign'
  | 'unknownType'
  | 'otherCurrency'
  | 'longWalletName'
  | 'missingDestination'
  | 'sameWallet';

export interface RowIssue {
  record: CsvRecord;
  cause: SkipCause | 'longNote' | 'longCategoryName';
  /** The offending text, for causes whose message quotes it. */
  cellText?: string;
}

export type CategoryIdentity = Pick<Category, 'kind' | 'name'>;

/** Everything that an import would write. It can hold 250,000 rows, so it stays out of Redux. */
export interface ImportPlan {
  transactions: CsvTransaction[];
  totals: Record<TransactionType, { count: number; amount: number }>;
  /** The days that `transactions` span, or null when there are none. */
  range: LocalRange | null;
  duplicateCount: number;
  skippedRows: RowIssue[];
  shortenedRows: RowIssue[];
  newWalletNames: string[];
  newCategories: CategoryIdentity[];
  exceededLimit: 'wallets' | 'categories' | 'total' | null;
}
