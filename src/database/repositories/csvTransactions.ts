/** The bulk reads of CSV export and of the duplicate check of import. */
import type { SqlExecutor } from '../../adapters/database';
import { MINUTE_MS } from '../../domain/localTime';
import type { CsvTransaction } from '../../types/csv';
import type { TransactionFilter } from '../../types/transaction';
import { selectRow, type SqlFragment } from '../sql';
import {
  buildPageQuery,
  buildSummarySelect,
  TRANSACTIONS_BY_TIME,
  type HistoryCursor,
} from './history';

type StoredCsvTransaction = CsvTransaction & HistoryCursor;

/**
 * Reads each column of `summaryQuery` as one JSON array, because the native driver copies and
 * converts each value separately, on the JavaScript thread.
 */
async function selectCsvTransactions(
  executor: SqlExecutor,
  summaryQuery: SqlFragment,
): Promise<StoredCsvTransaction[]> {
  // SQLite does not flatten an ordered subquery into an aggregate, so the arrays keep its order.
  const { text } = await selectRow<{ text: string }>(
    executor,
    `SELECT json_array(
       json_group_array(id), json_group_array(type), json_group_array(amount),
       json_group_array(localOccurredAt), json_group_array(walletName),
       json_group_array(toWalletName), json_group_array(categoryName), json_group_array(note)
     ) AS text FROM (${summaryQuery.sql})`,
    summaryQuery.parameters,
  );
  const [ids, types, amounts, times, walletNames, toWalletNames, categoryNames, notes] =
    JSON.parse(text);
  return ids.map((id: string, index: number): StoredCsvTransaction => ({
    id,
    type: types[index],
    amount: amounts[index],
    localOccurredAt: times[index],
    walletName: walletNames[index],
    toWalletName: toWalletNames[index],
    categoryName: categoryNames[index],
    note: notes[index],
  }));
}

/** Lists up to `pageSize` matches of `filter` that are older than `cursor`, newest first. */
export function listExportPage(
  executor: SqlExecutor,
  filter: TransactionFilter,
  cursor: HistoryCursor | null,
  pageSize: number,
): Promise<StoredCsvTransaction[]> {
  return selectCsvTransactions(executor, buildPageQuery(filter, cursor, pageSize));
}

/** `minuteStarts` are distinct local timestamps, each at the start of a minute. */
export function listTransactionsInMinutes(
  executor: SqlExecutor,
  minuteStarts: number[],
): Promise<CsvTransaction[]> {
  // CROSS JOIN fixes the join order, so that each minute is one search of the index.
  const source = `json_each(?) minute CROSS JOIN ${TRANSACTIONS_BY_TIME}
    ON t.localOccurredAt >= minute.value AND t.localOccurredAt < minute.value + ${MINUTE_MS}`;
  return selectCsvTransactions(executor, {
    sql: buildSummarySelect(source),
    parameters: [JSON.stringify(minuteStarts)],
  });
}
