import type { CsvRecord, CsvTransaction, RowIssue } from '../../types/csv';
import { MAX_CATEGORY_NAME_LENGTH, MAX_TRANSACTION_NOTE_LENGTH } from '../limits';
import { countCharacters, truncateText } from '../text';

export function isLongerThan(text: string | null, maxLength: number): boolean {
  // The UTF-16 length is an upper bound that costs no allocation.
  return text !== null && text.length > maxLength && countCharacters(text) > maxLength;
}

export function shortenText(text: string, maxLength: number): string {
  return isLongerThan(text, maxLength) ? `${truncateText(text, maxLength - 1).trimEnd()}…` : text;
}

/** Fits the note and the category name to their columns. */
export function shortenTransactionText(transaction: CsvTransaction): CsvTransaction {
  const { note, categoryName } = transaction;
  return {
    ...transaction,
    note: shortenText(note, MAX_TRANSACTION_NOTE_LENGTH),
    categoryName: categoryName && shortenText(categoryName, MAX_CATEGORY_NAME_LENGTH),
  };
}

/** Lists what `shortenTransactionText` changes, for the review. */
export function listShortenedText(record: CsvRecord, transaction: CsvTransaction): RowIssue[] {
  const issues: RowIssue[] = [];
  if (isLongerThan(transaction.note, MAX_TRANSACTION_NOTE_LENGTH)) {
    issues.push({ record, cause: 'longNote' });
  }
  if (isLongerThan(transaction.categoryName, MAX_CATEGORY_NAME_LENGTH)) {
    issues.push({ record, cause: 'longCategoryName' });
  }
  return issues;
}
