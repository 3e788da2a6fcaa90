import type { ColumnMapping, CsvRecord, CsvTable } from '../../types/csv';
import { parseAmountCell } from './amounts';
import { getCell, getSampleRecords, listSampleCells, matchColumnNames } from './columns';
import { findTypeLabel } from './keywords';

/** A column named "Type" or "Jenis" often holds categories instead of income and expense. */
function hasTypeLabels(table: CsvTable, columnIndex: number | undefined): boolean {
  const cells = listSampleCells(table, columnIndex);
  return cells.length > 0 && cells.filter(findTypeLabel).length >= cells.length / 2;
}

/** Debit is money out on a bank statement, and money in in a cash book. The running balance tells which. */
function isCashBook(table: CsvTable, mapping: ColumnMapping): boolean {
  const balanceIndex = table.columnNames.findIndex(name => /saldo|balance/i.test(name));
  if (balanceIndex === -1 || !/deb[ei]t/i.test(table.columnNames[mapping.expense ?? -1] ?? '')) {
    return false;
  }

  const readNumber = (record: CsvRecord, columnIndex: number | undefined): number =>
    parseAmountCell(getCell(record, columnIndex)) ?? NaN;
  const entries = getSampleRecords(table).map(record => ({
    balance: readNumber(record, balanceIndex),
    netDebit: readNumber(record, mapping.expense) - readNumber(record, mapping.income),
  }));

  function countConsistentPairs(debitSign: 1 | -1): number {
    // The rows may be in either chronological order.
    const counts = [entries, [...entries].reverse()].map(
      orderedEntries =>
        orderedEntries.filter(
          ({ balance, netDebit }, index) =>
            balance - debitSign * netDebit === orderedEntries[index - 1]?.balance,
        ).length,
    );
    return Math.max(...counts);
  }
  return countConsistentPairs(1) > countConsistentPairs(-1);
}

/** Maps columns by their names, and corrects the names that the values contradict. */
export function detectMapping(table: CsvTable): ColumnMapping {
  const mapping = matchColumnNames(table.columnNames);
  if (!hasTypeLabels(table, mapping.type)) {
    mapping.category ??= mapping.type;
    delete mapping.type;
  }
  return isCashBook(table, mapping)
    ? { ...mapping, income: mapping.expense, expense: mapping.income }
    : mapping;
}
