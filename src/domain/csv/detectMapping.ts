import type { ColumnMapping, CsvRecord, CsvTable } from '../../types/csv';
import { MINOR_UNITS_PER_UNIT } from '../money';
import { parseAmountCell } from './amounts';
import {
  AMBIGUOUS_AMOUNT_NAMES,
  getCell,
  listCells,
  getSampleRecords,
  listColumnIndexes,
  listSampleCells,
  matchColumnNames,
  remapColumn,
} from './columns';
import { findSignLabel, findTypeLabel } from './keywords';

const QUANTITY_NAMES = 'qty, quantity, jumlah, jml, banyak, banyaknya, kuantitas';

/** In these columns "Debit" and "Kredit" are cards. */
const PAYMENT_METHOD_NAME = /bayar|metode|kartu|payment|method|card/i;

function readNumber(record: CsvRecord, columnIndex: number | undefined): number {
  return parseAmountCell(getCell(record, columnIndex)) ?? NaN;
}

function isMajority<Item>(items: Item[], predicate: (item: Item) => unknown): boolean {
  return items.length > 0 && items.filter(predicate).length >= items.length / 2;
}

/** Beside an amount column, "Pengeluaran" may say what was bought. */
function correctExpenseColumn(table: CsvTable, mapping: ColumnMapping): ColumnMapping {
  const isText = isMajority(
    listSampleCells(table, mapping.expense),
    cell => parseAmountCell(cell) === null,
  );
  if (mapping.expense === undefined || mapping.amount === undefined || !isText) {
    return mapping;
  }
  return remapColumn(mapping, mapping.expense, mapping.note === undefined ? 'note' : 'extraNote');
}

/** Whether a column holds a quantity times the price in another of `amountIndexes`. */
function isLineTotal(table: CsvTable, columnIndex: number, amountIndexes: number[]): boolean {
  const quantityIndex = listColumnIndexes(table, QUANTITY_NAMES).find(
    index => index !== columnIndex,
  );
  const priceIndex = amountIndexes.find(index => index !== columnIndex && index !== quantityIndex);
  const lines = getSampleRecords(table)
    .map(record => ({
      product:
        (readNumber(record, quantityIndex) * readNumber(record, priceIndex)) / MINOR_UNITS_PER_UNIT,
      total: readNumber(record, columnIndex),
    }))
    .filter(({ product }) => product > 0);
  return lines.length > 0 && lines.every(({ product, total }) => product === total);
}

/** Among "Jumlah", "Harga" and "Total" only a line total is certain. Otherwise the review asks. */
function correctAmountColumn(table: CsvTable, mapping: ColumnMapping): ColumnMapping {
  const indexes = listColumnIndexes(table, AMBIGUOUS_AMOUNT_NAMES);
  if (mapping.amount === undefined || !indexes.includes(mapping.amount)) {
    return mapping;
  }
  // Beside money in and money out, it is the balance.
  if (mapping.income !== undefined && mapping.expense !== undefined) {
    return remapColumn(mapping, mapping.amount, null);
  }
  // When every quantity is 1 the price also qualifies, and the total is to its right.
  return indexes.length === 1
    ? mapping
    : {
        ...mapping,
        amount: [...indexes].reverse().find(index => isLineTotal(table, index, indexes)),
      };
}

/** Without any plus, the dashes of a column may only be blanks. */
function isSignColumn(table: CsvTable, columnIndex: number | undefined): boolean {
  return (
    isMajority(listSampleCells(table, columnIndex), findSignLabel) &&
    listCells(table, columnIndex).some(cell => findSignLabel(cell) === 'income')
  );
}

/** "Jenis" often holds categories, and the types may be under "Status", "Kategori" or no name. */
function correctTypeColumn(table: CsvTable, mapping: ColumnMapping): ColumnMapping {
  const { type: namedIndex, ...otherFields } = mapping;
  if (
    isMajority(listSampleCells(table, namedIndex), findTypeLabel) ||
    isSignColumn(table, namedIndex)
  ) {
    return mapping;
  }
  const typeIndex = table.columnNames.findIndex((name, index) => {
    const labels = listSampleCells(table, index).map(findTypeLabel);
    const hasBothTypes = labels.includes('income') && labels.includes('expense');
    const isWordColumn =
      hasBothTypes && isMajority(labels, Boolean) && !PAYMENT_METHOD_NAME.test(name);
    return isWordColumn || isSignColumn(table, index);
  });
  return {
    category: namedIndex,
    ...(typeIndex === -1 ? otherFields : remapColumn(otherFields, typeIndex, 'type')),
  };
}

/** Debit is money out on a bank statement, and money in in a cash book. The running balance tells which. */
function correctDebitColumn(table: CsvTable, mapping: ColumnMapping): ColumnMapping {
  const balanceIndex = table.columnNames.findIndex(name => /saldo|balance/i.test(name));
  if (balanceIndex === -1 || !/deb[ei]t/i.test(table.columnNames[mapping.expense ?? -1] ?? '')) {
    return mapping;
  }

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
  return countConsistentPairs(1) > countConsistentPairs(-1)
    ? { ...mapping, income: mapping.expense, expense: mapping.income }
    : mapping;
}

/** Maps columns by their names, and corrects the names that the values contradict. */
export function detectMapping(table: CsvTable): ColumnMapping {
  return [correctExpenseColumn, correctAmountColumn, correctTypeColumn, correctDebitColumn].reduce(
    (mapping, correctColumn) => correctColumn(table, mapping),
    matchColumnNames(table.columnNames),
  );
}
