import type { SqlExecutor } from '../../adapters/database';
import { parseAmount } from '../../domain/money';
import { splitSearchTerms } from '../../domain/text';
import type { LocalRange, TransactionFilter, TransactionSummary } from '../../types/transaction';
import { joinConditions, selectRow, type SqlFragment } from '../sql';

/** The sort key of the last row of the previous page. */
export type HistoryCursor = Pick<TransactionSummary, 'localOccurredAt' | 'id'>;

export interface PeriodTotals {
  income: number;
  expense: number;
}

function buildTermCondition(term: string): SqlFragment {
  return {
    sql: `instr(t.searchText, ?) > 0 OR t.amount = ?
      OR t.categoryId IN (SELECT id FROM categories WHERE instr(searchText, ?) > 0)`,
    parameters: [term, parseAmount(term), term],
  };
}

function buildFilterConditions(filter: TransactionFilter): SqlFragment[] {
  const { searchQuery = '', range, type, walletId, categoryId } = filter;
  const conditions = splitSearchTerms(searchQuery).map(buildTermCondition);
  if (range) {
    conditions.push({
      sql: 't.localOccurredAt >= ? AND t.localOccurredAt < ?',
      parameters: [range.start, range.end],
    });
  }
  if (type) {
    conditions.push({ sql: 't.type = ?', parameters: [type] });
  }
  if (walletId) {
    conditions.push({ sql: '? IN (t.walletId, t.toWalletId)', parameters: [walletId] });
  }
  if (categoryId) {
    conditions.push({ sql: 't.categoryId = ?', parameters: [categoryId] });
  }
  return conditions;
}

/** Lists up to `pageSize` transactions after `cursor`, newest first. */
export function listTransactionPage(
  executor: SqlExecutor,
  filter: TransactionFilter,
  cursor: HistoryCursor | null,
  pageSize: number,
): Promise<TransactionSummary[]> {
  const conditions = buildFilterConditions(filter);
  if (cursor) {
    conditions.push({
      sql: '(t.localOccurredAt, t.id) < (?, ?)',
      parameters: [cursor.localOccurredAt, cursor.id],
    });
  }
  const where = joinConditions(conditions);
  return executor.execute(
    `SELECT t.id, t.type, t.amount, t.localOccurredAt, t.occurredAt, t.note,
       wallet.name AS walletName, toWallet.name AS toWalletName,
       category.name AS categoryName, category.color AS categoryColor, category.icon AS categoryIcon
     FROM transactions t
     LEFT JOIN wallets wallet ON wallet.id = t.walletId
     LEFT JOIN wallets toWallet ON toWallet.id = t.toWalletId
     LEFT JOIN categories category ON category.id = t.categoryId
     WHERE ${where.sql}
     ORDER BY t.localOccurredAt DESC, t.id DESC LIMIT ?`,
    [...where.parameters, pageSize],
  );
}

export function getPeriodTotals(executor: SqlExecutor, range: LocalRange): Promise<PeriodTotals> {
  return selectRow(
    executor,
    `SELECT coalesce(sum(amount) FILTER (WHERE type = 'income'), 0) AS income,
       coalesce(sum(amount) FILTER (WHERE type = 'expense'), 0) AS expense
     FROM transactions
     WHERE type IN ('income', 'expense') AND localOccurredAt >= ? AND localOccurredAt < ?`,
    [range.start, range.end],
  );
}
