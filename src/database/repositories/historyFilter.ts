import { MINOR_UNITS_PER_UNIT, parseAmount } from '../../domain/money';
import { splitSearchTerms } from '../../domain/text';
import type { TransactionFilter } from '../../types/transaction';
import { joinConditions, type SqlFragment } from '../sql';

/** Extends `condition` to the amount that `text` spells, if any. The sign is ignored. */
function addAmountMatch(condition: SqlFragment, text: string): SqlFragment {
  const signedAmount = parseAmount(text);
  if (signedAmount === null) {
    return condition;
  }
  const amount = Math.abs(signedAmount);
  // A whole number also finds the amounts that display as it at 0 decimals.
  const tolerance = (amount % MINOR_UNITS_PER_UNIT === 0 ? MINOR_UNITS_PER_UNIT : 1) / 2;
  return {
    sql: `(${condition.sql}) OR (t.amount >= ? AND t.amount < ?)`,
    parameters: [...condition.parameters, amount - tolerance, amount + tolerance],
  };
}

function buildTermCondition(term: string): SqlFragment {
  const textCondition = {
    sql: `instr(t.searchText, ?) > 0
      OR t.categoryId IN (SELECT id FROM categories WHERE instr(searchText, ?) > 0)`,
    parameters: [term, term],
  };
  return addAmountMatch(textCondition, term);
}

function buildSearchCondition(searchQuery: string): SqlFragment {
  const terms = splitSearchTerms(searchQuery);
  const condition = joinConditions(terms.map(buildTermCondition));
  // "Rp 25.000" is two terms and one amount.
  return terms.length > 1 ? addAmountMatch(condition, searchQuery) : condition;
}

/**
 * Builds the WHERE condition of `filter` for the table alias `t`. `timeCondition` comes first
 * because SQLite seeks by the first bound on a column, and the filter's range is the wider one.
 */
export function buildFilterCondition(
  { searchQuery, range, type, walletId, categoryId }: TransactionFilter,
  timeCondition?: SqlFragment | null,
): SqlFragment {
  const conditions = timeCondition ? [timeCondition] : [];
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
  if (searchQuery) {
    conditions.push(buildSearchCondition(searchQuery));
  }
  return joinConditions(conditions);
}
