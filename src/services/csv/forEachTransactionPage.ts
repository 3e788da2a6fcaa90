import type { SqlExecutor } from '../../adapters/database';
import { listTransactionPage } from '../../database/repositories/history';
import type { TransactionFilter, TransactionSummary } from '../../types/transaction';

const PAGE_SIZE = 1000;

/** Passes every matching transaction to `onPage`, newest first, in non-empty pages. */
export async function forEachTransactionPage(
  executor: SqlExecutor,
  filter: TransactionFilter,
  onPage: (page: TransactionSummary[]) => void,
): Promise<void> {
  let page = await listTransactionPage(executor, filter, null, PAGE_SIZE);
  while (page.length > 0) {
    onPage(page);
    page = await listTransactionPage(executor, filter, page.at(-1) ?? null, PAGE_SIZE);
  }
}
