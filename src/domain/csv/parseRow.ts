import type { CategoryKind } from '../../types/category';
import type {
  ColumnMapping,
  CsvRecord,
  CsvTransaction,
  FileConventions,
  ImportOptions,
  RowIssue,
} from '../../types/csv';
import type { TransactionType } from '../../types/transaction';
import { MAX_WALLET_NAME_LENGTH } from '../limits';
import { findCurrencyLabel, toCurrencyCode } from '../money';
import { toNameKey } from '../text';
import { findMarkedType, readAmount, type AmountCell } from './amounts';
import { getCell } from './columns';
import { unescapeText } from './exportFormat';
import {
  findSignLabel,
  findTypeLabel,
  isExactSummaryLabel,
  isTransferLabel,
  type TypeLabel,
} from './keywords';
import { readTimestamp } from './readTimestamp';
import { isLongerThan } from './shortenText';

const LABEL_TYPES: Record<TypeLabel, TransactionType> = {
  income: 'income',
  expense: 'expense',
  transfer: 'transfer',
  incomingTransfer: 'income',
  outgoingTransfer: 'expense',
};
const OPPOSITE_TYPES: Record<CategoryKind, CategoryKind> = { income: 'expense', expense: 'income' };

interface RowContext {
  columnCount: number;
  /** Whether "+" and "-" in the type column mean income and expense. */
  canTypeBeSign: boolean;
  options: ImportOptions;
  conventions: FileConventions;
}

export interface ParsedRow {
  record: CsvRecord;
  /** A transfer has no `toWalletName` until it is paired with the row of its other wallet. */
  transaction: CsvTransaction;
  isNegative: boolean;
  /** Whether the row may be one of the two rows of a transfer. */
  isTransferSide: boolean;
}

function readTypeText(record: CsvRecord, { options, canTypeBeSign }: RowContext): string {
  const text = getCell(record, options.mapping.type);
  return canTypeBeSign ? (findSignLabel(text) ?? text) : text;
}

function findType(
  typeText: string,
  { field, text, signedAmount }: AmountCell,
  { positiveType }: FileConventions,
): TransactionType | null {
  if (field === 'income' || field === 'expense') {
    return field;
  }
  const label = findTypeLabel(typeText);
  const statedType = label ? LABEL_TYPES[label] : findMarkedType(text);
  if (statedType === null && positiveType?.value) {
    return signedAmount > 0 ? positiveType.value : OPPOSITE_TYPES[positiveType.value];
  }
  return statedType;
}

/** Returns a wallet or category name, or null for a blank cell or a dash. */
function readName(record: CsvRecord, columnIndex: number | undefined): string | null {
  const text = getCell(record, columnIndex).trim();
  return text === '' || text === '-' ? null : unescapeText(text).trim();
}

/** A dated row is a sum or a carried balance when it has no type, and no text says otherwise. */
function isDatedSummary(record: CsvRecord, mapping: ColumnMapping): boolean {
  const texts = [mapping.type, mapping.category, mapping.note]
    .map(columnIndex => readName(record, columnIndex))
    .filter(text => text !== null);
  return texts.length > 0 && texts.every(isExactSummaryLabel);
}

export function joinNotes(note: string, extraNote: string): string {
  return note && extraNote && note !== extraNote ? `${note} – ${extraNote}` : note || extraNote;
}

/** Reads one record through the column mapping, or returns the cause for which it is skipped. */
export function parseRow(record: CsvRecord, context: RowContext): ParsedRow | RowIssue {
  const { columnCount, options, conventions } = context;
  const { mapping } = options;
  // An unquoted "25,000" shifts the later cells, and a cut-off file can end within an amount.
  if (record.cells.length > columnCount) {
    return { record, cause: 'extraCells' };
  }
  if (record.cells.length < columnCount && !record.hasLineEnd) {
    return { record, cause: 'truncatedRow' };
  }

  const localOccurredAt = readTimestamp(record, mapping, conventions);
  if (typeof localOccurredAt !== 'number') {
    return localOccurredAt;
  }
  if (isDatedSummary(record, mapping)) {
    return { record, cause: 'summaryRow' };
  }
  const amountCell = readAmount(record, mapping);
  if ('cause' in amountCell) {
    return amountCell;
  }
  const currencyCode = toCurrencyCode(
    getCell(record, mapping.currency) || findCurrencyLabel(amountCell.text),
  );
  if (currencyCode !== '' && currencyCode !== options.currencyCode) {
    return { record, cause: 'otherCurrency', cellText: currencyCode };
  }

  const walletName = readName(record, mapping.wallet) ?? options.defaultWalletName;
  const toWalletName = readName(record, mapping.toWallet);
  // Shortening could merge two wallets, and with them their balances.
  if ([walletName, toWalletName].some(name => isLongerThan(name, MAX_WALLET_NAME_LENGTH))) {
    return { record, cause: 'longWalletName' };
  }
  if (toWalletName !== null && toNameKey(toWalletName) === toNameKey(walletName)) {
    return { record, cause: 'sameWallet' };
  }

  const typeText = readTypeText(record, context);
  const type = toWalletName === null ? findType(typeText, amountCell, conventions) : 'transfer';
  if (type === null) {
    return { record, cause: 'unknownType' };
  }
  const categoryName = type === 'transfer' ? null : readName(record, mapping.category);
  const amount = Math.abs(amountCell.signedAmount);
  const note = joinNotes(
    unescapeText(getCell(record, mapping.note)),
    unescapeText(getCell(record, mapping.extraNote)),
  );
  return {
    record,
    transaction: { type, amount, localOccurredAt, walletName, toWalletName, categoryName, note },
    isNegative: amountCell.signedAmount < 0,
    // Beside a destination column, a category named "Transfer" is an ordinary category.
    isTransferSide:
      mapping.toWallet === undefined && [typeText, categoryName ?? ''].some(isTransferLabel),
  };
}
