/** The rules under which the meaning of a row depends on other rows of its file. */
import groupBy from 'lodash-es/groupBy';
import type { CsvRecord, RowIssue, SkipCause } from '../../types/csv';
import { getDayRange } from '../localTime';
import { toNameKey } from '../text';
import { parseAmountCell } from './amounts';
import { getCell } from './columns';
import { isSummaryLabel } from './keywords';
import { joinNotes, type ParsedRow } from './parseRow';

/** Whether a record lacks only its date. One without any text is taken for an unlabelled sum. */
export function isUndatedEntry(record: CsvRecord, dateIndex: number | undefined): boolean {
  return (
    getCell(record, dateIndex) === '' &&
    record.cells.some(cell => /[a-z]/i.test(cell) && parseAmountCell(cell) === null) &&
    !record.cells.some(isSummaryLabel)
  );
}

/** Copies each date into the undated entries below it. */
export function fillDatesDown(records: CsvRecord[], dateIndex: number | undefined): CsvRecord[] {
  let dateText = '';
  return records.map(record => {
    dateText = getCell(record, dateIndex) || dateText;
    if (!isUndatedEntry(record, dateIndex)) {
      return record;
    }
    const cells = record.cells.map((cell, index) => (index === dateIndex ? dateText : cell));
    return { ...record, cells };
  });
}

function isOutgoing({ transaction, isNegative }: ParsedRow): boolean {
  return transaction.type === 'transfer' ? isNegative : transaction.type === 'expense';
}

function getPairingKey({ transaction }: ParsedRow): string {
  return `${getDayRange(transaction.localOccurredAt).start} ${transaction.amount}`;
}

/** Merges an outgoing and an incoming transfer row of two wallets with the same day and amount. */
export function pairTransfers(rows: ParsedRow[]): ParsedRow[] {
  const incomingRows = rows.filter(row => row.isTransferSide && !isOutgoing(row));
  const unpairedRowsByKey = groupBy(incomingRows, getPairingKey);
  const pairedIncomingRows = new Set<ParsedRow>();

  function mergeWithIncomingRow(row: ParsedRow): ParsedRow {
    const candidates = unpairedRowsByKey[getPairingKey(row)] ?? [];
    const walletKey = toNameKey(row.transaction.walletName);
    const incomingRow = candidates.find(
      candidate => toNameKey(candidate.transaction.walletName) !== walletKey,
    );
    if (incomingRow === undefined) {
      return row;
    }
    candidates.splice(candidates.indexOf(incomingRow), 1);
    pairedIncomingRows.add(incomingRow);
    return {
      ...row,
      transaction: {
        ...row.transaction,
        type: 'transfer',
        toWalletName: incomingRow.transaction.walletName,
        categoryName: null,
        note: joinNotes(row.transaction.note, incomingRow.transaction.note),
      },
    };
  }

  return rows
    .map(row => (row.isTransferSide && isOutgoing(row) ? mergeWithIncomingRow(row) : row))
    .filter(row => !pairedIncomingRows.has(row));
}

/** Separates the paired `rows` into those whose direction is certain and those to skip. */
export function rejectUnclearRows(
  rows: ParsedRow[],
  isTypeFromSign: boolean,
): { validRows: ParsedRow[]; issues: RowIssue[] } {
  // Some apps write every expense with a minus. Among positive expenses, a minus may be a refund.
  const hasPositiveExpense = rows.some(
    row => row.transaction.type === 'expense' && !row.isNegative,
  );

  function findSkipCause({ transaction, isNegative }: ParsedRow): SkipCause | null {
    if (transaction.type === 'transfer') {
      return transaction.toWalletName === null ? 'missingDestination' : null;
    }
    const canBeNegative = isTypeFromSign || (transaction.type === 'expense' && !hasPositiveExpense);
    return isNegative && !canBeNegative ? 'unexpectedSign' : null;
  }

  const validRows: ParsedRow[] = [];
  const issues: RowIssue[] = [];
  for (const row of rows) {
    const cause = findSkipCause(row);
    if (cause === null) {
      validRows.push(row);
    } else {
      issues.push({ record: row.record, cause });
    }
  }
  return { validRows, issues };
}
