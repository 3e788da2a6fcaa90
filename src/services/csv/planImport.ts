import chunk from 'lodash-es/chunk';
import type { SqlExecutor } from '../../adapters/database';
import { listCategories } from '../../database/repositories/categories';
import { listTransactionsInMinutes } from '../../database/repositories/csvTransactions';
import { getFallbackCategoryName } from '../../database/repositories/fallbackCategories';
import { listWallets } from '../../database/repositories/wallets';
import { countColumns, listCells } from '../../domain/csv/columns';
import { createDuplicateMatcher, type DuplicateMatcher } from '../../domain/csv/duplicates';
import { hasDirectionWord } from '../../domain/csv/keywords';
import { parseRow, type ParsedRow } from '../../domain/csv/parseRow';
import { fillDatesDown, pairTransfers, rejectUnclearRows } from '../../domain/csv/relatedRows';
import { listShortenedText, shortenTransactionText } from '../../domain/csv/shortenText';
import { summarizeImport } from '../../domain/csv/summary';
import { truncateToMinute } from '../../domain/localTime';
import type {
  CsvTable,
  CsvTransaction,
  FileConventions,
  ImportOptions,
  ImportPlan,
  RowIssue,
} from '../../types/csv';
import type { ProgressListener } from '../../types/progress';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const BATCH_SIZE = 2000;

/** Smaller than a batch, because all the rows of a day that have no time share one minute. */
const MINUTES_PER_QUERY = 500;

/** The part of the progress that parsing takes. The duplicate check takes the rest. */
const PARSING_FRACTION = 0.7;

export interface ImportRequest {
  table: CsvTable;
  options: ImportOptions;
  /** Every convention must be decided; see `hasUndecidedConvention`. */
  conventions: FileConventions;
}

async function forEachInBatches<Item>(
  items: Item[],
  callback: (item: Item) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const batches = chunk(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    batch.forEach(item => callback(item));
    onProgress((index + 1) / batches.length);
    await yieldToEventLoop();
  }
}

async function parseRows(
  { table, options, conventions }: ImportRequest,
  onProgress: ProgressListener,
): Promise<{ rows: ParsedRow[]; skippedRows: RowIssue[] }> {
  const context = {
    columnCount: countColumns(table),
    canTypeBeSign: !hasDirectionWord(listCells(table, options.mapping.type)),
    options,
    conventions,
  };
  const parsedRows: ParsedRow[] = [];
  const parseIssues: RowIssue[] = [];
  await forEachInBatches(
    options.isDateFilledDown ? fillDatesDown(table.records, options.mapping.date) : table.records,
    record => {
      const result = parseRow(record, context);
      if ('cause' in result) {
        parseIssues.push(result);
      } else {
        parsedRows.push(result);
      }
    },
    onProgress,
  );

  const isTypeFromSign = conventions.positiveType !== null;
  const { validRows, issues } = rejectUnclearRows(pairTransfers(parsedRows), isTypeFromSign);
  const skippedRows = [...parseIssues, ...issues].sort(
    (first, second) => first.record.lineNumber - second.record.lineNumber,
  );
  return { rows: validRows, skippedRows };
}

async function loadDuplicateMatcher(
  executor: SqlExecutor,
  rows: ParsedRow[],
): Promise<DuplicateMatcher> {
  const matcher = createDuplicateMatcher({
    income: await getFallbackCategoryName(executor, 'income'),
    expense: await getFallbackCategoryName(executor, 'expense'),
  });
  const minuteStarts = new Set(rows.map(row => truncateToMinute(row.transaction.localOccurredAt)));
  for (const batch of chunk([...minuteStarts], MINUTES_PER_QUERY)) {
    const storedTransactions = await listTransactionsInMinutes(executor, batch);
    storedTransactions.forEach(matcher.addStored);
  }
  return matcher;
}

/** Works out what importing a table would add, and writes nothing. */
export async function planImport(
  executor: SqlExecutor,
  request: ImportRequest,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const { rows, skippedRows } = await parseRows(request, fraction =>
    onProgress?.(fraction * PARSING_FRACTION),
  );

  const duplicateMatcher = await loadDuplicateMatcher(executor, rows);
  const transactions: CsvTransaction[] = [];
  const shortenedRows: RowIssue[] = [];
  await forEachInBatches(
    rows,
    row => {
      const transaction = shortenTransactionText(row.transaction);
      if (!duplicateMatcher.consumeMatch(transaction)) {
        transactions.push(transaction);
        shortenedRows.push(...listShortenedText(row.record, row.transaction));
      }
    },
    fraction => onProgress?.(PARSING_FRACTION + fraction * (1 - PARSING_FRACTION)),
  );

  return {
    ...summarizeImport(transactions, await listWallets(executor), await listCategories(executor)),
    transactions,
    duplicateCount: rows.length - transactions.length,
    skippedRows,
    shortenedRows,
  };
}
