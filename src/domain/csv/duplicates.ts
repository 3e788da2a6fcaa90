import memoize from 'lodash-es/memoize';
import type { CategoryKind } from '../../types/category';
import type { CsvTransaction } from '../../types/csv';
import { truncateToMinute } from '../localTime';
import { toNameKey } from '../text';
import { findStarterByName } from './newRecords';

export interface DuplicateMatcher {
  addStored(transaction: CsvTransaction): void;
  /** Returns whether an equal stored transaction remains. Each stored one matches only once. */
  consumeMatch(transaction: CsvTransaction): boolean;
}

/** `fallbackCategoryNames` are the categories in which rows without a category are stored. */
export function createDuplicateMatcher(
  fallbackCategoryNames: Record<CategoryKind, string>,
): DuplicateMatcher {
  const storedCounts = new Map<string, number>();
  const getWalletKey = memoize(toNameKey);
  // Starter categories follow the language, so an older export may name them in the other one.
  const getCategoryKey = memoize((name: string) => toNameKey(findStarterByName(name)?.en ?? name));

  function getKey(transaction: CsvTransaction): string {
    const { type, categoryName } = transaction;
    return [
      truncateToMinute(transaction.localOccurredAt),
      type,
      transaction.amount,
      getWalletKey(transaction.walletName),
      getWalletKey(transaction.toWalletName ?? ''),
      type === 'transfer' ? '' : getCategoryKey(categoryName ?? fallbackCategoryNames[type]),
      transaction.note,
    ].join('\0');
  }

  return {
    addStored(transaction) {
      const key = getKey(transaction);
      storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
    },
    consumeMatch(transaction) {
      const key = getKey(transaction);
      const storedCount = storedCounts.get(key) ?? 0;
      if (storedCount > 0) {
        storedCounts.set(key, storedCount - 1);
      }
      return storedCount > 0;
    },
  };
}
