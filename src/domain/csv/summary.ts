import uniqBy from 'lodash-es/uniqBy';
import { CATEGORY_KINDS } from '../../types/category';
import type { CategoryIdentity, CsvTransaction, ImportPlan } from '../../types/csv';
import type { LocalRange } from '../../types/transaction';
import { getDayRange } from '../localTime';
import { toNameKey } from '../text';
import { MAX_NEW_CATEGORY_COUNT, MAX_NEW_WALLET_COUNT } from './limits';

type ImportSummary = Pick<
  ImportPlan,
  'totals' | 'range' | 'newWalletNames' | 'newCategories' | 'exceededLimit'
>;

/** Returns the whole days that `transactions` span, or null when there are none. */
function getSpannedRange(transactions: CsvTransaction[]): LocalRange | null {
  let earliest = Infinity;
  let latest = -Infinity;
  for (const { localOccurredAt } of transactions) {
    earliest = Math.min(earliest, localOccurredAt);
    latest = Math.max(latest, localOccurredAt);
  }
  return transactions.length === 0
    ? null
    : { start: getDayRange(earliest).start, end: getDayRange(latest).end };
}

function calculateTotals(transactions: CsvTransaction[]): ImportPlan['totals'] {
  const totals = {
    income: { count: 0, amount: 0 },
    expense: { count: 0, amount: 0 },
    transfer: { count: 0, amount: 0 },
  };
  for (const { type, amount } of transactions) {
    totals[type].count += 1;
    totals[type].amount += amount;
  }
  return totals;
}

/** Lists the first spelling of each name that no stored record has. */
function listNewNames(names: (string | null)[], storedRecords: { name: string }[]): string[] {
  const storedKeys = new Set(storedRecords.map(record => toNameKey(record.name)));
  const spellings = [...new Set(names)].filter(name => name !== null);
  return uniqBy(spellings, toNameKey).filter(name => !storedKeys.has(toNameKey(name)));
}

function findExceededLimit({
  totals,
  newWalletNames,
  newCategories,
}: Omit<ImportSummary, 'exceededLimit'>): ImportPlan['exceededLimit'] {
  if (newWalletNames.length > MAX_NEW_WALLET_COUNT) {
    return 'wallets';
  }
  if (newCategories.length > MAX_NEW_CATEGORY_COUNT) {
    return 'categories';
  }
  return Object.values(totals).every(total => Number.isSafeInteger(total.amount)) ? null : 'total';
}

export function summarizeImport(
  transactions: CsvTransaction[],
  storedWallets: { name: string }[],
  storedCategories: CategoryIdentity[],
): ImportSummary {
  const summary = {
    totals: calculateTotals(transactions),
    range: getSpannedRange(transactions),
    newWalletNames: listNewNames(
      transactions.flatMap(({ walletName, toWalletName }) => [walletName, toWalletName]),
      storedWallets,
    ),
    newCategories: CATEGORY_KINDS.flatMap(kind =>
      listNewNames(
        transactions.filter(({ type }) => type === kind).map(({ categoryName }) => categoryName),
        storedCategories.filter(category => category.kind === kind),
      ).map(name => ({ kind, name })),
    ),
  };
  return { ...summary, exceededLimit: findExceededLimit(summary) };
}
